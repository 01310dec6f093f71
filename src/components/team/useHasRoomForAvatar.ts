import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 350;

/** Returns whether a row can show an avatar without breaking a typical email address across lines. */
export function useHasRoomForAvatar(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale;
}
