import { MAX_MESSAGE_ATTACHMENT_COUNT, type AttachmentSummary } from '@rigwright/domain';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { type AppDependencies } from '../../adapters/AppDependencies';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';
import { useSession, type Session } from '../../context/SessionContext';
import {
  createAttachmentLimitError,
  createDraftAttachmentStore,
  type DraftAttachment,
  type DraftAttachmentStore,
} from '../../services/media/draftAttachmentStore';
import { usePdfPicker, type PdfPickerControls } from './usePdfPicker';
import { usePhotoPicker, type PhotoPickerControls } from './usePhotoPicker';

export type { DraftAttachment };

export interface ComposerAttachmentControls {
  items: DraftAttachment[];
  photoPicker: PhotoPickerControls;
  pdfPicker: PdfPickerControls;
  remove: (id: string) => void;
  /** Resumes the uploads that failed. */
  retry: () => void;
  /** Resolves when every item is uploaded, resuming those that failed. */
  uploadAll: () => Promise<AttachmentSummary[]>;
  /** Removes the items of this render. Also works after the component has unmounted. */
  clear: () => void;
}

// A store outlives its screen, so that an upload or a send that is under way is still shown on return.
const storesByScope = new WeakMap<Session['scope'], Map<string, DraftAttachmentStore>>();

function getStore(
  dependencies: AppDependencies,
  { scope, member }: Session,
  draftKey: string,
): DraftAttachmentStore {
  const stores = storesByScope.get(scope) ?? new Map<string, DraftAttachmentStore>();
  const storeKey = `${member.id}:${draftKey}`;
  const store = stores.get(storeKey) ?? createDraftAttachmentStore(dependencies, member.id, draftKey);
  storesByScope.set(scope, stores.set(storeKey, store));
  return store;
}

/** Returns the attachments of the draft `draftKey`. They upload as soon as the device is online. */
export function useComposerAttachments(draftKey: string): ComposerAttachmentControls {
  const { showError } = useErrors();
  const isOnline = useIsOnline();
  const store = getStore(useDependencies(), useSession(), draftKey);
  const items = useSyncExternalStore(store.subscribe, store.getAttachments);
  const freeCount = MAX_MESSAGE_ATTACHMENT_COUNT - items.length;
  const photoPicker = usePhotoPicker(store.addFiles, freeCount);
  const pdfPicker = usePdfPicker((file) => store.addFiles([file]));

  // Each item holds the error of its own upload.
  const retry = useCallback(() => void store.uploadAll().catch(() => undefined), [store]);
  const lastId = items[items.length - 1]?.id;
  useEffect(() => {
    if (isOnline && lastId !== undefined) retry();
  }, [isOnline, lastId, retry]);

  function requireFreeSlot(openPicker: () => void): () => void {
    return freeCount > 0 ? openPicker : () => showError(createAttachmentLimitError());
  }

  function removeItems(ids: string[]): void {
    store.removeAttachments(ids).catch(showError);
  }

  return {
    items,
    photoPicker: {
      ...photoPicker,
      takePhoto: requireFreeSlot(photoPicker.takePhoto),
      choosePhotos: requireFreeSlot(photoPicker.choosePhotos),
    },
    pdfPicker: { ...pdfPicker, choosePdf: requireFreeSlot(pdfPicker.choosePdf) },
    remove: (id) => removeItems([id]),
    retry,
    uploadAll: store.uploadAll,
    clear: () => removeItems(items.map(({ id }) => id)),
  };
}
