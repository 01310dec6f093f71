import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../context/ToastContext';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

interface FormExit {
  guard: DiscardGuard;
  /** Shows `message` and leaves the form without the discard question. */
  leaveForm: (message: string) => void;
}

export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const guard = useDiscardGuard(isDirty);
  return {
    guard,
    leaveForm(message) {
      guard.allowLeaving();
      showToast(message);
      navigation.goBack();
    },
  };
}
