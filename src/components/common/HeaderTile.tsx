import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type HeaderTileProps = { onPress?: () => void; accessibilityLabel?: string } & (
  { icon: IconName; title: string; caption?: string } | { label: string; value: string }
);

/** Three link tiles of this width fit a window of 320 at a font scale of 1. */
const MIN_LINK_TILE_WIDTH = 84;

/** A tile in a `HeaderTileRow`: a link with `icon` and `title`, or a figure with `label` and `value`. */
export function HeaderTile({ onPress, accessibilityLabel, ...content }: HeaderTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isFigure = 'value' in content;
  const textLines = isFigure ? [content.label, content.value] : [content.title, content.caption];
  const tileProps = {
    'aria-label': accessibilityLabel ?? textLines.filter(Boolean).join(', '),
    style: [styles.tile, isFigure ? styles.figure : { flexBasis: MIN_LINK_TILE_WIDTH * fontScale }],
  };

  const children = isFigure ? (
    <>
      <AppText variant="caption" color="onGradient">
        {content.label}
      </AppText>
      <AppText variant="value" color="onGradient">
        {content.value}
      </AppText>
    </>
  ) : (
    <>
      <Icon name={content.icon} size={sizes.iconLarge} color="onGradient" />
      <AppText variant="secondaryStrong" color="onGradient" style={styles.title}>
        {content.title}
      </AppText>
      {content.caption ? (
        <AppText variant="caption" color="onGradient">
          {content.caption}
        </AppText>
      ) : null}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} {...tileProps}>
      {children}
    </Touchable>
  ) : (
    <View accessible {...tileProps}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm + spacing.xxs,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.gradientHighlight,
    backgroundColor: colors.gradientTile,
  },
  figure: { paddingRight: spacing.sm },
  title: { marginTop: spacing.xs, fontWeight: '700' },
}));
