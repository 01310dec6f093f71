import {
  cancelInviteContract,
  createInviteLinkContract,
  DAY_MS,
  sendInviteContract,
  type Invite,
} from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useInviteRequest } from '../../hooks/team/useInviteRequest';
import { spacing } from '../../theme';
import { Button, ButtonRow, Card, ConfirmSheet, IconAvatar, IconButton, ListRow } from '../common';
import { InviteLinkSheet } from './InviteLinkSheet';
import { useHasRoomForAvatar } from './useHasRoomForAvatar';

export function InviteCard({ invite: { id, email, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { showError, formatError } = useErrors();
  const isOnline = useIsOnline();
  const hasRoomForAvatar = useHasRoomForAvatar();
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const sending = useInviteRequest(sendInviteContract);
  const linkCreation = useInviteRequest(createInviteLinkContract);
  const cancellation = useCallable(cancelInviteContract);

  const [mountedAt] = useState(Date.now);
  const isExpired = useHasPassed(expiresAt);
  const dayCount = Math.round((expiresAt - mountedAt) / DAY_MS);
  const expiryText = dayCount > 1 ? t('team.expiresInDays', { dayCount }) : t('team.expiresSoon');

  function sendAgain(): void {
    sending.mutate(email, {
      onSuccess: () => showToast(t('team.inviteSent', { email })),
      onError: showError,
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={email}
        subtitle={isExpired ? t('team.expired') : expiryText}
        leading={
          hasRoomForAvatar && (
            <IconAvatar icon={isExpired ? 'time' : 'mail'} tone={isExpired ? 'warning' : 'primary'} />
          )
        }
        action={
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('team.cancel.action', { email })}
            disabled={!isOnline}
            onPress={() => setIsCancelVisible(true)}
          />
        }
      />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          label={t('team.shareLink')}
          disabled={!isOnline}
          onPress={() => linkCreation.mutate(email)}
        />
        <Button
          compact
          variant="secondary"
          label={t('team.sendAgain')}
          disabled={!isOnline}
          isLoading={sending.isPending}
          onPress={sendAgain}
        />
      </ButtonRow>
      <InviteLinkSheet email={email} linkCreation={linkCreation} />
      <ConfirmSheet
        destructive
        visible={isCancelVisible}
        title={t('team.cancel.title')}
        message={t('team.cancel.message', { email })}
        confirmLabel={t('team.cancel.confirm')}
        cancelLabel={t('team.cancel.keep')}
        isLoading={cancellation.isPending}
        error={cancellation.error ? formatError(cancellation.error) : undefined}
        onConfirm={() =>
          cancellation.mutate({ inviteId: id }, { onSuccess: () => setIsCancelVisible(false) })
        }
        onDismissed={cancellation.reset}
        onClose={() => setIsCancelVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxs } });
