import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { Modal } from 'react-native';

import { ModalToast } from '../../context/ToastContext';
import { SheetEditContext, useSheetDiscardGuard } from './SheetDiscardGuard';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps extends Omit<SheetPanelProps, 'isMotionReduced' | 'onUnmount'> {
  visible: boolean;
  /** Called once the sheet has left the screen. iOS cannot present another modal or a picker before that. */
  onDismissed?: () => void;
  /** Closes without the discard question, for a sheet that stores its text as it is typed. */
  keepsInput?: boolean;
}

/** Skips updates while `visible` is false, so that a closing sheet keeps its content until it has faded out. */
const RetainedSheetPanel = memo<SheetProps & SheetPanelProps>(
  SheetPanel,
  (_, nextProps) => !nextProps.visible,
);

/** A modal bottom sheet. Keep it mounted and toggle `visible`; its children mount each time that it opens. */
export function Sheet({ onDismissed, keepsInput = false, ...props }: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { registerEdit, requestClose, question } = useSheetDiscardGuard(props.onClose);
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
      onRequestClose={requestClose}
    >
      <SheetEditContext value={keepsInput ? null : registerEdit}>
        <RetainedSheetPanel
          {...props}
          footer={question ?? props.footer}
          isMotionReduced={isMotionReduced}
          onClose={requestClose}
          onUnmount={reportDismissal}
        />
      </SheetEditContext>
      {props.visible && <ModalToast />}
    </Modal>
  );
}
