import { AppError, isTransientErrorCode, type InviteSummary } from '@rigwright/domain';
import { use, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '../../components/account/BrandScreen';
import { Button, Skeleton } from '../../components/common';
import { JoinForm } from '../../components/team/JoinForm';
import { useAuth } from '../../context/AuthContext';
import { useErrors } from '../../context/ErrorContext';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { SessionContext } from '../../context/SessionContext';
import { useInviteSummary } from '../../hooks/team/useJoin';
import { type ScreenProps } from '../../navigation/types';
import { radii, sizes } from '../../theme';

/** Returns the error with which `acceptInvite` would refuse the signed-in user, or `null`. */
function findConflict(
  { email }: InviteSummary,
  userEmail: string | undefined,
  hasCompany: boolean,
): AppError | null {
  if (userEmail !== undefined && userEmail.toLowerCase() !== email) {
    return new AppError('invite-wrong-email', 'the invite is for another email', { email });
  }
  return hasCompany ? new AppError('already-in-company', 'the user has an active member') : null;
}

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const { token } = route.params;
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const { describeError, showError } = useErrors();
  const { dismissToken } = usePendingInvite();
  const hasCompany = use(SessionContext) !== null;
  const { data: invite, error: lookupError, refetch } = useInviteSummary(token);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissToken(token)),
    [dismissToken, navigation, token],
  );

  const error = invite ? findConflict(invite, user?.email, hasCompany) : lookupError;
  if (error !== null) {
    const { title, nextStep } = describeError(error);
    return (
      <BrandScreen hasBackButton title={title} subtitle={nextStep}>
        {isTransientErrorCode(error.errorCode) && <Button label={t('ui.retry')} onPress={refetch} />}
        {error.errorCode === 'invite-wrong-email' && (
          <Button label={t('team.join.switchUser')} onPress={() => signOut().catch(showError)} />
        )}
        <Button variant="secondary" label={t('ui.close')} onPress={navigation.goBack} />
      </BrandScreen>
    );
  }

  if (invite === undefined) {
    return (
      <BrandScreen hasBackButton hasLongForm title={t('team.join.loading')}>
        <Skeleton height={sizes.input} radius={radii.input} />
        <Skeleton height={sizes.input} radius={radii.input} />
        <Skeleton height={sizes.largeTouchTarget} radius={radii.button} />
      </BrandScreen>
    );
  }

  const { companyName, inviterName } = invite;
  return (
    <BrandScreen
      hasBackButton
      hasLongForm
      title={t('team.join.title', { companyName })}
      subtitle={t('team.join.subtitle', { inviterName })}
    >
      <JoinForm key={token} token={token} invite={invite} />
    </BrandScreen>
  );
}
