import { createContext, type ReactElement, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useAnnouncement } from './useAnnouncement';

/** Counts a field as edited until the returned function is called. */
type RegisterEdit = () => () => void;

export const SheetEditContext = createContext<RegisterEdit | null>(null);

/** Reports to the enclosing sheet, if any, while `text` differs from its value on mount. */
export function useSheetEditReport(text: string | undefined): void {
  const registerEdit = useContext(SheetEditContext);
  const [initialText] = useState(text);
  const isEdited = text !== initialText;

  useEffect(() => (isEdited ? registerEdit?.() : undefined), [isEdited, registerEdit]);
}

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

function DiscardQuestion({ onDiscard, onKeepEditing }: DiscardQuestionProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('common.discard.title'));

  return (
    <>
      <AppText role="heading" variant="lead">
        {t('common.discard.title')}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label={t('common.discard.cancel')} onPress={onKeepEditing} />
        <Button variant="danger" label={t('common.discard.confirm')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}

interface SheetDiscardGuard {
  registerEdit: RegisterEdit;
  /** Calls `onClose`, or first asks if a field is edited. A second call withdraws the question. */
  requestClose: () => void;
  /** Takes the place of the sheet's footer, so that the fields stay mounted. */
  question: ReactElement | null;
}

export function useSheetDiscardGuard(onClose: () => void): SheetDiscardGuard {
  const [editedFieldCount, setEditedFieldCount] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && editedFieldCount === 0) setIsAsking(false);

  const registerEdit = useCallback<RegisterEdit>(() => {
    setEditedFieldCount((count) => count + 1);
    return () => setEditedFieldCount((count) => count - 1);
  }, []);

  return {
    registerEdit,
    requestClose() {
      if (editedFieldCount === 0) return onClose();
      Keyboard.dismiss();
      setIsAsking(!isAsking);
    },
    question: isAsking ? (
      <DiscardQuestion onDiscard={onClose} onKeepEditing={() => setIsAsking(false)} />
    ) : null,
  };
}
