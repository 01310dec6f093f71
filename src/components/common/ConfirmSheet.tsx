import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button, type LabeledAction } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  /** What happens on confirmation. For a destructive action, what is lost. */
  message: string;
  confirmLabel: string;
  /** Does not close the sheet: the caller closes it once the action has succeeded. */
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows progress in the confirm button. */
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  /** An alternative to confirming, such as an export before a deletion. */
  secondaryAction?: LabeledAction;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  destructive = false,
  isLoading = false,
  isConfirmDisabled,
  error,
  secondaryAction,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            compact
            label={cancelLabel ?? t('ui.cancel')}
            variant="secondary"
            disabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {error ? <Banner tone="danger" text={error} /> : null}
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {secondaryAction && <Button compact variant="tonal" {...secondaryAction} />}
    </Sheet>
  );
}
