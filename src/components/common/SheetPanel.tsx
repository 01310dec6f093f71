import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durations, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  /** Must keep its identity between renders. */
  onUnmount: () => void;
  isMotionReduced: boolean;
  testID?: string;
}

const ENTRY_OFFSET = 120;
/** Below this height, as in landscape or with large text, a fixed header leaves no room above the keyboard. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 500;

/** The content of a `Sheet`'s modal. */
export function SheetPanel({
  title,
  subtitle,
  children,
  footer,
  onClose,
  onUnmount,
  isMotionReduced,
  testID,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_HEIGHT_FOR_FIXED_HEADER;
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const { scrollViewRef, contentRef, onLayout } = useScrollToFocusedInput();

  useEffect(() => onUnmount, [onUnmount]);

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: durations.transition,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" color="textSecondary" accessibilityLabel={t('ui.close')} onPress={onClose} />
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.backdrop,
        {
          paddingTop: insets.top + (isShortWindow ? spacing.sm : spacing.xxl),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.closeArea]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] }]}
        testID={testID}
      >
        {!isShortWindow && header}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          ref={scrollViewRef}
          onLayout={onLayout}
        >
          <View ref={contentRef} collapsable={false}>
            {isShortWindow && header}
            <View style={styles.content}>{children}</View>
          </View>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  closeArea: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
