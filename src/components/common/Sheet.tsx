import { memo, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps extends Omit<SheetPanelProps, 'isMotionReduced'> {
  visible: boolean;
}

/** Skips updates while `visible` is false, so that a closing sheet keeps its content until it has faded out. */
const RetainedSheetPanel = memo<SheetProps & SheetPanelProps>(
  SheetPanel,
  (_, nextProps) => !nextProps.visible,
);

/** A modal bottom sheet. Keep it mounted and toggle `visible`; its children mount each time that it opens. */
export function Sheet(props: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      visible={props.visible}
      onRequestClose={() => props.onClose()}
    >
      <RetainedSheetPanel {...props} isMotionReduced={isMotionReduced} />
    </Modal>
  );
}
