import { type AppError } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrandBackdrop } from '../../components/account/BrandBackdrop';
import { BrandHero } from '../../components/account/BrandHero';
import { BrandScreen } from '../../components/account/BrandScreen';
import { Button } from '../../components/common';
import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { useIsSlowStart } from '../../hooks/account/useIsSlowStart';
import { spacing, useTheme } from '../../theme';

interface StartupScreenProps {
  error: AppError | null;
  onRetry: () => void;
}

/** Shown until the user's member and company are known, from the device cache or the server. */
export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeError, showError } = useErrors();
  const { signOut } = useAuth();
  const isOnline = useIsOnline();
  const isSlow = useIsSlowStart(!isOnline || error !== null);

  if (!isSlow) {
    return (
      <BrandBackdrop>
        <View style={styles.center}>
          <BrandHero />
          <ActivityIndicator accessible accessibilityLabel={t('ui.loading')} color={colors.onGradient} />
        </View>
      </BrandBackdrop>
    );
  }

  const waitingKey = isOnline ? 'slow' : 'offline';
  const { title, nextStep } =
    error === null
      ? {
          title: t(`account.startup.${waitingKey}.title`),
          nextStep: t(`account.startup.${waitingKey}.nextStep`),
        }
      : describeError(error);
  return (
    <BrandScreen title={title} subtitle={nextStep}>
      <Button label={t('ui.retry')} onPress={onRetry} />
      <Button
        compact
        variant="secondary"
        label={t('common.signOut')}
        onPress={() => signOut().catch(showError)}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.xxl },
});
