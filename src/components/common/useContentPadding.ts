import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

/** Returns the horizontal padding that clears the safe areas and centres content at a readable width. */
export function useContentPadding(wide = false): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxWidth = wide ? sizes.wideContentWidth : sizes.contentWidth;

  return Math.max((width - maxWidth) / 2, insets.left, insets.right) + spacing.screen;
}
