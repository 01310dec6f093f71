import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DiscardGuard } from '../../hooks/common/useDiscardGuard';
import { ConfirmSheet } from '../common';

export function DiscardSheet({ guard }: { guard: DiscardGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={guard.isConfirming}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
