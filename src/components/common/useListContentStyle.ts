import { useMemo } from 'react';
import { type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { useContentPadding } from './useContentPadding';

interface ListContentOptions {
  hasFloatingButton?: boolean;
  wide?: boolean;
  /** Omits the horizontal padding, for a list with a `GradientHeader`. Wrap each row in `ScreenContent`. */
  edgeToEdge?: boolean;
}

/** Returns the `contentContainerStyle` for a list that fills a `Screen`. */
export function useListContentStyle({
  hasFloatingButton = false,
  wide = false,
  edgeToEdge = false,
}: ListContentOptions = {}): ViewStyle {
  const contentPadding = useContentPadding(wide);
  const insets = useSafeAreaInsets();
  const paddingHorizontal = edgeToEdge ? 0 : contentPadding;
  const paddingBottom =
    insets.bottom + spacing.xl + (hasFloatingButton ? sizes.floatingButton + spacing.lg : 0);

  return useMemo(() => ({ paddingHorizontal, paddingBottom }), [paddingHorizontal, paddingBottom]);
}
