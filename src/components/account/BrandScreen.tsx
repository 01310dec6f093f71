import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, BackButton } from '../common';
import { BrandBackdrop } from './BrandBackdrop';
import { BrandHero } from './BrandHero';

interface BrandScreenProps {
  title: string;
  subtitle?: string;
  /** Replaces the brand above the panel. */
  hero?: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Keeps the submit button below the last field above the keyboard. */
const KEYBOARD_OFFSET = 160;

/** The layout of the screens outside a company: the brand on the gradient, and a form in a panel below it. */
export function BrandScreen({
  title,
  subtitle,
  hero = <BrandHero />,
  hasBackButton = false,
  children,
}: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <BrandBackdrop>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>{hero}</View>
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
