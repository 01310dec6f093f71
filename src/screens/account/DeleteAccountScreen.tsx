import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet';
import { DeletionConsequences } from '../../components/account/DeletionConsequences';
import { Banner, Button, Screen, ScreenHeader } from '../../components/common';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { SessionContext } from '../../context/SessionContext';
import { type ScreenProps } from '../../navigation/types';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useAuth();
  const session = use(SessionContext);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const ownedCompanyName = session?.isOwner ? session.company.name : null;

  return (
    <Screen
      header={<ScreenHeader title={t('account.deleteAccount.title')} />}
      footer={
        <Button
          variant="danger"
          label={t(`account.deleteAccount.${ownedCompanyName === null ? 'submit' : 'submitWithCompany'}`)}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner text={t('account.offline')} />
      <DeletionConsequences session={session} email={user?.email ?? ''} />
      {ownedCompanyName !== null && (
        <Banner
          tone="primary"
          text={t('account.deleteAccount.transferHint')}
          action={{
            label: t('account.deleteAccount.transferAction'),
            onPress: () => navigation.navigate('Team'),
          }}
        />
      )}
      <DeleteAccountSheet
        visible={isConfirming}
        companyName={ownedCompanyName}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
