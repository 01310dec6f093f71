import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText, BrandMark } from '../common';

/** `compact` puts the mark and the name on one line, without the tagline. */
export function BrandHero({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.hero, compact && styles.compact]}>
      <BrandMark size={compact ? sizes.avatar : sizes.brandMark} />
      <AppText variant={compact ? 'headline' : 'title'} color="onGradient" align="center">
        {t('account.appName')}
      </AppText>
      {!compact && (
        <AppText color="onGradient" align="center">
          {t('account.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  compact: { flexDirection: 'row', gap: spacing.md },
});
