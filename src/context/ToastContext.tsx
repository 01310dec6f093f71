import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/common/Toast';
import { durations } from '../theme';
import { useRequiredContext } from './useRequiredContext';

interface ToastContextValue {
  /** Shows and announces `message`, replacing the current toast. `tone` defaults to `success`. */
  showToast: (message: string, tone?: ToastContent['tone']) => void;
}

const ToastContext = createContext<ToastContextValue | null>(null);
const CurrentToastContext = createContext<ToastContent | null>(null);

const READING_MILLISECONDS_PER_CHARACTER = 70;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const value = useMemo<ToastContextValue>(
    () => ({ showToast: (message, tone = 'success') => setToast({ message, tone }) }),
    [],
  );

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(durations.toast, toast.message.length * READING_MILLISECONDS_PER_CHARACTER);
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={value}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast !== null && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Repeats the toasts that appear while it is mounted, because a modal covers the provider's own. */
export function ModalToast(): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const [earlierToast] = useState(toast);
  return toast === null || toast === earlierToast ? null : <Toast {...toast} />;
}

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
