import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { Modal } from 'react-native';

import { ModalToast } from '../../context/ToastContext';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps extends Omit<SheetPanelProps, 'isMotionReduced' | 'onUnmount'> {
  visible: boolean;
  /** Called once the sheet has left the screen. iOS cannot present another modal or a picker before that. */
  onDismissed?: () => void;
}

/** Skips updates while `visible` is false, so that a closing sheet keeps its content until it has faded out. */
const RetainedSheetPanel = memo<SheetProps & SheetPanelProps>(
  SheetPanel,
  (_, nextProps) => !nextProps.visible,
);

/** A modal bottom sheet. Keep it mounted and toggle `visible`; its children mount each time that it opens. */
export function Sheet({ onDismissed, ...props }: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const onDismissedRef = useRef(onDismissed);

  useLayoutEffect(() => {
    onDismissedRef.current = onDismissed;
  });

  // `Modal.onDismiss` is not called on Android, but on every platform Modal unmounts its children on dismissal.
  const reportDismissal = useCallback(() => onDismissedRef.current?.(), []);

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
      <RetainedSheetPanel {...props} isMotionReduced={isMotionReduced} onUnmount={reportDismissal} />
      {props.visible && <ModalToast />}
    </Modal>
  );
}
