import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { ScreenContent } from './ScreenContent';
import { useScrollState } from './useScrollState';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top, except in a scrollable `edgeToEdge` screen, where it scrolls with the content. */
  header?: ReactNode;
  /** Stays above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /**
   * `true` scrolls `children` in a `ScreenContent` and keeps the focused field visible.
   * `false` lets `children` fill the screen without padding, for a list or a viewer.
   */
  scrollable?: boolean;
  /** Set it if the list of a screen that is not `scrollable` avoids the keyboard itself. The footer then stays down. */
  ignoresKeyboard?: boolean;
  /** Uses the wider content limit on a tablet. */
  wide?: boolean;
  /** Draws under the status bar, for a screen that starts with a `GradientHeader`. */
  edgeToEdge?: boolean;
  /** From `useScrollState`, for the list of an `edgeToEdge` screen. Puts a background behind the status bar. */
  isScrolled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  scrollable = true,
  ignoresKeyboard = false,
  wide = false,
  edgeToEdge = false,
  isScrolled = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollState = useScrollState();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasScrollingHeader = scrollable && edgeToEdge;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <ScreenContent wide={wide} style={styles.footerContent}>
        {footer}
      </ScreenContent>
    </View>
  ) : null;

  return (
    <View style={[styles.screen, !edgeToEdge && { paddingTop: insets.top }]}>
      {!hasScrollingHeader && header}
      {scrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + sizes.touchTarget}
            keyboardShouldPersistTaps="handled"
            onScroll={edgeToEdge ? scrollState.onScroll : undefined}
            scrollEventThrottle={16}
            contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
          >
            {hasScrollingHeader && header}
            <ScreenContent
              wide={wide}
              style={[styles.content, edgeToEdge && styles.contentBelowGradient, contentStyle]}
            >
              {children}
            </ScreenContent>
          </KeyboardAwareScrollView>
          {footerView && (
            <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
          )}
        </>
      ) : (
        // The negative offset lets the keyboard cover the bottom safe area.
        <KeyboardAvoidingView
          enabled={!ignoresKeyboard}
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={[styles.fill, contentStyle]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
      {edgeToEdge && (isScrolled || scrollState.isScrolled) && (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  contentBelowGradient: { paddingTop: spacing.lg },
  footer: { borderTopWidth: sizes.border, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.gradientMiddle,
  },
}));
