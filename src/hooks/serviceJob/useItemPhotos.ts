import {
  AppError,
  isPhotoChange,
  MAX_ITEM_PHOTO_COUNT,
  MAX_JOB_PHOTO_COUNT,
  type AttachmentSummary,
} from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';
import { useJobQueue } from '../../context/JobQueueContext';
import { useSession } from '../../context/SessionContext';
import { type JobStore } from '../../services/serviceJob/jobStore';
import { usePhotoPicker, type PhotoPickerControls } from '../media/usePhotoPicker';
import { useJobEditor } from './useJobEditor';
import { useJobStoreValue } from './useJobStoreValue';

/** `attachment` is set once the server has the photo, and `file` until then. */
export interface ItemPhoto {
  id: string;
  itemId: string;
  attachment?: AttachmentSummary;
  file?: LocalFile;
}

interface PhotoRequest {
  /** Opens the source sheet for `itemId`, or shows the limit. Its identity is stable. */
  requestPhoto: (itemId: string) => void;
  isSourceVisible: boolean;
  closeSource: () => void;
  photoPicker: PhotoPickerControls;
}

function getJobPhotos(store: JobStore, jobId: string): ItemPhoto[] {
  const photosById = new Map<string, ItemPhoto>();
  for (const { id: itemId, photos } of store.getJob(jobId)?.items ?? []) {
    photos.forEach((attachment) => photosById.set(attachment.id, { id: attachment.id, itemId, attachment }));
  }
  for (const { edit, photoFile } of store.getLocalEdits(jobId)) {
    if (!isPhotoChange(edit)) continue;
    if (photoFile === null) photosById.delete(edit.value);
    else photosById.set(edit.value, { id: edit.value, itemId: edit.itemId, file: photoFile });
  }
  return [...photosById.values()];
}

function countFreePhotoSlots(store: JobStore, jobId: string, itemId: string): number {
  const photos = getJobPhotos(store, jobId);
  const itemPhotoCount = photos.filter((photo) => photo.itemId === itemId).length;
  return Math.min(MAX_ITEM_PHOTO_COUNT - itemPhotoCount, MAX_JOB_PHOTO_COUNT - photos.length);
}

export function useItemPhotos(jobId: string, itemId: string): ItemPhoto[] {
  return useJobStoreValue((store) => getJobPhotos(store, jobId).filter((photo) => photo.itemId === itemId));
}

/** Picks photos for an item, moves them to the document directory and queues them. */
export function usePhotoRequest(jobId: string): PhotoRequest {
  const { store } = useJobQueue();
  const { files } = useDependencies();
  const { member } = useSession();
  const { showError } = useErrors();
  const editItem = useJobEditor(jobId);
  const [target, setTarget] = useState({ itemId: '', freeSlotCount: 1 });
  const [isSourceVisible, setIsSourceVisible] = useState(false);

  async function queuePhotos(pickedFiles: LocalFile[]): Promise<void> {
    for (const pickedFile of pickedFiles) {
      const file = await files.moveToDocuments(pickedFile, member.id);
      editItem(target.itemId, { type: 'addPhoto', value: randomUUID() }, file);
    }
  }
  const photoPicker = usePhotoPicker(queuePhotos, target.freeSlotCount);

  const requestPhoto = useCallback(
    (itemId: string) => {
      const freeSlotCount = countFreePhotoSlots(store, jobId, itemId);
      if (freeSlotCount <= 0) {
        showError(
          new AppError('job-photo-limit', `item ${itemId} of serviceJob ${jobId} has no free photo slot`),
        );
        return;
      }
      setTarget({ itemId, freeSlotCount });
      setIsSourceVisible(true);
    },
    [jobId, showError, store],
  );

  return { requestPhoto, isSourceVisible, closeSource: () => setIsSourceVisible(false), photoPicker };
}
