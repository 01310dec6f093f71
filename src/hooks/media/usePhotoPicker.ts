import { hasErrorCode } from '@rigwright/domain';
import { useMutation } from '@tanstack/react-query';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';

export interface PhotoPickerControls {
  takePhoto: () => void;
  choosePhotos: () => void;
  /** `true` while the picker is open and while the photos are being compressed. */
  isPreparing: boolean;
  /** `AttachmentSourceSheet` offers Settings and the library while this is set. */
  isCameraDenied: boolean;
  dismissCameraDenied: () => void;
  openSettings: () => void;
}

/** Calls `onPicked` with compressed temporary files, which it must move or delete. Errors show in a toast. */
export function usePhotoPicker(
  onPicked: (photos: LocalFile[]) => Promise<void> | void,
  maxCount = 1,
): PhotoPickerControls {
  const { photoPicker, openSettings } = useDependencies();
  const { showError } = useErrors();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhotos(maxCount),
    // Unlike `mutationFn`, this is the callback of the latest render when the picker returns.
    onSuccess: (photos) => (photos.length > 0 ? onPicked(photos) : undefined),
    onError(pickError) {
      if (!hasErrorCode(pickError, 'camera-denied')) showError(pickError);
    },
  });

  function pickPhotos(source: 'camera' | 'library'): void {
    if (!isPending) mutate(source);
  }

  return {
    takePhoto: () => pickPhotos('camera'),
    choosePhotos: () => pickPhotos('library'),
    isPreparing: isPending,
    isCameraDenied: hasErrorCode(error, 'camera-denied'),
    dismissCameraDenied: reset,
    openSettings: () => void openSettings().catch(showError),
  };
}
