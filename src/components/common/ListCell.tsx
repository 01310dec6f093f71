import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws if a layout event arrives for an index that
 * its data no longer has (Shopify/flash-list#2291), so an event goes only to a mounted cell's current handler.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
