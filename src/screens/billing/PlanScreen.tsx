import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPlanCard } from '../../components/billing/CurrentPlanCard';
import { PlanComparison } from '../../components/billing/PlanComparison';
import { PurchaseActions } from '../../components/billing/PurchaseActions';
import { AppText, Banner, Screen, ScreenHeader } from '../../components/common';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { useSession } from '../../context/SessionContext';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useSession();

  return (
    <Screen
      header={<ScreenHeader title={t('billing.title')} />}
      footer={isOwner ? <PurchaseActions /> : <Banner icon="lock-closed" text={t('billing.ownerOnly')} />}
    >
      <OfflineBanner text={t('account.offline')} />
      <CurrentPlanCard />
      <PlanComparison />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('billing.footnote')}
      </AppText>
    </Screen>
  );
}
