import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, BrandMark } from '../common';

export function BrandHero(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.hero}>
      <BrandMark />
      <AppText variant="title" color="onGradient" align="center">
        {t('account.appName')}
      </AppText>
      <AppText color="onGradient" align="center">
        {t('account.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: spacing.sm } });
