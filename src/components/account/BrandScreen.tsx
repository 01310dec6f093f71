import { type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, BackButton } from '../common';
import { BrandBackdrop } from './BrandBackdrop';
import { BrandHero } from './BrandHero';

interface BrandScreenProps {
  title: string;
  subtitle?: string;
  /** Makes the brand smaller, as a short window does. */
  hasLongForm?: boolean;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Keeps the submit button below the last field above the keyboard. */
const KEYBOARD_OFFSET = 160;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** The layout of the screens outside a company: the brand on the gradient, and a form in a panel below it. */
export function BrandScreen({
  title,
  subtitle,
  hasLongForm = false,
  hasBackButton = false,
  children,
}: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

  return (
    <BrandBackdrop>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, isShortWindow && styles.shortHero]}>
          <BrandHero compact={hasLongForm || isShortWindow} />
        </View>
        {hasBackButton && (
          <View style={styles.backButton}>
            <BackButton variant="onGradient" />
          </View>
        )}
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.titles}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </BrandBackdrop>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  shortHero: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  backButton: { position: 'absolute', top: spacing.xs, left: spacing.md },
  panel: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  titles: { gap: spacing.xs },
}));
