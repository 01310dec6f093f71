import { addSignaturePoint, SIGNATURE_SIZE } from '@rigwright/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { createThemedStyles, radii, sizes, useTheme } from '../../theme';

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const STROKE_WIDTH = 5;
const BASELINE = { x1: 0.06 * WIDTH, x2: 0.94 * WIDTH, y1: 0.78 * HEIGHT, y2: 0.78 * HEIGHT };

export function SignatureImage({
  path,
  style,
}: {
  path: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.paper, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line {...BASELINE} stroke={colors.borderStrong} strokeWidth={sizes.border} />
        {path !== '' && (
          <Path
            d={path}
            fill="none"
            stroke={colors.onPaper}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

interface SignaturePadProps {
  path: string;
  /** Called at the end of each stroke. */
  onChange: (path: string) => void;
}

/** Place it outside any scroll view, which would take over vertical strokes. */
export function SignaturePad({ path, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [drawnPath, setDrawnPath] = useState<string | null>(null);
  const strokeRef = useRef({ path, left: 0, top: 0, scale: 1 });

  function addPoint({ nativeEvent }: GestureResponderEvent, isStrokeStart: boolean): void {
    const stroke = strokeRef.current;
    const point = {
      x: (nativeEvent.pageX - stroke.left) * stroke.scale,
      y: (nativeEvent.pageY - stroke.top) * stroke.scale,
    };
    stroke.path = addSignaturePoint(stroke.path, point, isStrokeStart);
    setDrawnPath(stroke.path);
  }

  // On Android `locationX` becomes relative to another view once the finger leaves the pad; `pageX` does not.
  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    strokeRef.current = { ...strokeRef.current, path, left: pageX - locationX, top: pageY - locationY };
    addPoint(event, true);
  }

  function endStroke(): void {
    onChange(strokeRef.current.path);
    setDrawnPath(null);
  }

  return (
    <View
      accessible
      aria-label={t('serviceJob.finish.signaturePad')}
      onLayout={({ nativeEvent }) => {
        strokeRef.current.scale = WIDTH / nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={(event) => addPoint(event, false)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      style={styles.pad}
    >
      <SignatureImage path={drawnPath ?? path} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { alignSelf: 'center', width: '100%', maxWidth: 0.75 * WIDTH },
  paper: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
}));
