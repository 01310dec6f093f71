import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../context/AuthContext';
import { useErrors } from '../../context/ErrorContext';
import { useUnsyncedEditCount } from '../../hooks/serviceJob/useEditStatus';
import { Banner, ConfirmSheet } from '../common';

export function SignOutSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { showError } = useErrors();
  const unsyncedEditCount = useUnsyncedEditCount();

  return (
    <ConfirmSheet
      visible={visible}
      title={t('account.settings.signOutTitle')}
      message={t('account.settings.signOutMessage')}
      confirmLabel={t('common.signOut')}
      testID="sign-out-sheet"
      onConfirm={() => signOut().catch(showError)}
      onClose={onClose}
    >
      {unsyncedEditCount > 0 && (
        <Banner tone="warning" text={t('account.settings.unsyncedEdits', { editCount: unsyncedEditCount })} />
      )}
    </ConfirmSheet>
  );
}
