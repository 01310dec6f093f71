import { INVITE_VALIDITY_DAY_COUNT, type AppError } from '@rigwright/domain';
import { type UseMutationResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { createThemedStyles, radii, spacing, typography } from '../../theme';
import { AppText, Button, Sheet, Skeleton } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface InviteLinkSheetProps {
  email: string;
  /** The sheet opens when the request starts: on iOS, one that opens later fails if another has opened meanwhile. */
  linkCreation: UseMutationResult<{ link: string; code: string }, AppError, string>;
}

export function InviteLinkSheet({ email, linkCreation }: InviteLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { company } = useSession();
  const [copiedMessage, setCopiedMessage] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const inviteLink = linkCreation.data;
  const message = t('team.link.message', { ...inviteLink, companyName: company.name });
  const isCopied = copiedMessage === message;

  return (
    <Sheet
      visible={!linkCreation.isIdle}
      title={t('team.shareLink')}
      subtitle={email}
      onClose={linkCreation.reset}
      onDismissed={() => setError(null)}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('team.link.share')}
            disabled={inviteLink === undefined}
            onPress={() => Share.share({ message }).catch(setError)}
          />
          <Button
            compact
            variant="secondary"
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={t(isCopied ? 'team.link.copied' : 'team.link.copy')}
            disabled={inviteLink === undefined}
            onPress={() => setStringAsync(message).then(() => setCopiedMessage(message), setError)}
          />
        </>
      }
    >
      <ErrorBanner error={error} />
      <ErrorBanner
        error={linkCreation.error}
        action={{ label: t('ui.retry'), onPress: () => linkCreation.mutate(email) }}
      />
      {!linkCreation.isError && (
        <View style={styles.code}>
          <AppText variant="label" color="textSecondary">
            {t('team.code.label')}
          </AppText>
          {inviteLink === undefined ? (
            <Skeleton width="60%" height={typography.value.lineHeight} />
          ) : (
            <AppText selectable variant="value" align="center">
              {inviteLink.code}
            </AppText>
          )}
        </View>
      )}
      <AppText color="textSecondary">{t('team.link.hint', { dayCount: INVITE_VALIDITY_DAY_COUNT })}</AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
