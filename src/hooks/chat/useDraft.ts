import { useCallback, useEffect, useMemo, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { createDraftStore } from '../../services/chat/draftService';

export interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Set while the device does not hold `text`. */
  storageError: unknown;
}

/** Returns composer text that is stored on every change. `initialText` applies when nothing is stored. */
export function useDraft(draftKey: string, initialText: string): Draft {
  const { storage } = useDependencies();
  const uid = useSession().member.id;
  const store = useMemo(() => createDraftStore(storage, uid, draftKey), [draftKey, storage, uid]);
  // `null` until the draft is read or edited, so that a slow read never replaces typed text.
  const [text, setCurrentText] = useState<string | null>(null);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    store
      .read()
      .then(
        (storedText) => setCurrentText((currentText) => currentText ?? (storedText || null)),
        setStorageError,
      );
  }, [store]);

  const setText = useCallback(
    (newText: string) => {
      setCurrentText(newText);
      store.write(newText).then(() => setStorageError(null), setStorageError);
    },
    [store],
  );

  return { text: text ?? initialText, setText, storageError };
}
