import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';
import { clampZoom, NO_ZOOM, scaleAroundPoint, type Size } from './photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const UNKNOWN_SIZE: Size = { width: 1, height: 1 };

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState(UNKNOWN_SIZE);
  const [photoSize, setPhotoSize] = useState(UNKNOWN_SIZE);
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scaledZoom = scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewSize);
    zoom.set(clampZoom(scaledZoom, viewSize, photoSize));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, viewSize, photoSize));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }, isSuccess) => {
      if (!isSuccess) return;
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : scaleAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewSize);
      zoom.set(withTiming({ ...clampZoom(target, viewSize, photoSize) }, { duration: durations.transition }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        accessible
        role="img"
        aria-label={t('media.photo')}
        accessibilityHint={t('media.viewer.zoomHint')}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          setViewSize({ width: layout.width, height: layout.height });
          zoom.set(NO_ZOOM);
        }}
        style={styles.view}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={({ source: { width, height } }) => setPhotoSize({ width, height })}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
