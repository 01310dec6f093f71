import { type CallableContract } from '@rigwright/domain';
import { type ReactElement } from 'react';

import { useErrors } from '../../context/ErrorContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ConfirmSheet } from '../common';

interface ConfirmCallSheetProps<Request> {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  contract: CallableContract<Request>;
  request: Request;
  /** Called after `onClose`, also if the change has removed this component meanwhile. */
  onSuccess: () => void;
  onClose: () => void;
}

/** Asks for confirmation, calls `contract`, and stays open with the error if the call fails. */
export function ConfirmCallSheet<Request>({
  contract,
  request,
  onSuccess,
  ...sheetProps
}: ConfirmCallSheetProps<Request>): ReactElement {
  const { formatError } = useErrors();
  const call = useCallable(contract);

  function submitRequest(): void {
    call.mutateAsync(request).then(
      () => {
        sheetProps.onClose();
        onSuccess();
      },
      // `call.error` shows the failure.
      () => undefined,
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={call.isPending}
      error={call.error ? formatError(call.error) : undefined}
      onConfirm={submitRequest}
      onDismissed={call.reset}
    />
  );
}
