import { INVITE_VALIDITY_DAY_COUNT } from '@rigwright/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Button, Sheet } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface InviteLinkSheetProps {
  email: string;
  /** `undefined` hides the sheet. */
  inviteLink: { link: string; code: string } | undefined;
  onClose: () => void;
}

export function InviteLinkSheet({ email, inviteLink, onClose }: InviteLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { company } = useSession();
  const [copiedMessage, setCopiedMessage] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const message = t('team.link.message', { ...inviteLink, companyName: company.name });
  const isCopied = copiedMessage === message;

  return (
    <Sheet
      visible={inviteLink !== undefined}
      title={t('team.shareLink')}
      subtitle={email}
      onClose={onClose}
      onDismissed={() => setError(null)}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('team.link.share')}
            onPress={() => Share.share({ message }).catch(setError)}
          />
          <Button
            compact
            variant="secondary"
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={t(isCopied ? 'team.link.copied' : 'team.link.copy')}
            onPress={() => setStringAsync(message).then(() => setCopiedMessage(message), setError)}
          />
        </>
      }
    >
      <ErrorBanner error={error} />
      <View style={styles.code}>
        <AppText variant="label" color="textSecondary">
          {t('team.code.label')}
        </AppText>
        <AppText selectable variant="value" align="center">
          {inviteLink?.code}
        </AppText>
      </View>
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
