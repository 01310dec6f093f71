import { type AppError } from '@rigwright/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { type BillingState } from '../../adapters/billing/Billing';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import {
  runPurchaseAction,
  type PurchaseAction,
  type PurchaseResult,
} from '../../services/billing/purchaseService';

export interface BillingControls {
  store: UseQueryResult<BillingState, AppError>;
  /** Resolves with `null` for `manage`. */
  action: UseMutationResult<PurchaseResult | null, AppError, PurchaseAction | 'manage'>;
}

export function useBilling(): BillingControls {
  const { billing } = useDependencies();
  const { scope } = useSession();
  const store: BillingControls['store'] = useQuery({
    queryKey: ['billing', scope.companyId],
    queryFn: () => billing.getState(scope.companyId),
  });
  const action: BillingControls['action'] = useMutation({
    async mutationFn(name) {
      if (name !== 'manage') return runPurchaseAction(scope, billing, name);
      await billing.manageSubscription(scope.companyId);
      return null;
    },
    onSettled: () => store.refetch(),
  });
  return { store, action };
}
