import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme';
import { BackButton } from './BackButton';
import { Gradient } from './Gradient';
import { LightStatusBar } from './LightStatusBar';
import { useContentPadding } from './useContentPadding';

interface GradientHeaderProps {
  children: ReactNode;
  hasBackButton?: boolean;
  /** Controls at the end of the back button's row. */
  trailing?: ReactNode;
}

/** The top of an `edgeToEdge` screen. It includes the top safe area. */
export function GradientHeader({
  children,
  hasBackButton = false,
  trailing,
}: GradientHeaderProps): ReactElement {
  const paddingHorizontal = useContentPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;

  return (
    <Gradient style={[styles.header, { paddingHorizontal, paddingTop }]}>
      <LightStatusBar />
      {hasBackButton || trailing ? (
        <View style={styles.bar}>
          {hasBackButton && <BackButton variant="onGradient" />}
          <View style={styles.trailing}>{trailing}</View>
        </View>
      ) : null}
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  // The negative margins put the controls where `ScreenHeader` has them.
  bar: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginLeft: -spacing.lg,
    marginRight: -spacing.sm,
  },
  trailing: { flexDirection: 'row', marginLeft: 'auto' },
});
