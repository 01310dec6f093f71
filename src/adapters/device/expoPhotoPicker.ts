import { AppError, getPhotoResize, JPEG_MIME } from '@rigwright/domain';
import dayjs from 'dayjs';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { type PhotoPicker } from './DeviceDependencies';
import { type DeviceFiles, type LocalFile } from './deviceFiles';
import { hasNativeErrorCode } from './nativeErrors';

const JPEG_QUALITY = 0.8;

/** Encodes the decoded pixels again, which applies the orientation and drops all metadata. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];
  try {
    // A picker can report the dimensions before rotation, or 0, so the decoded image is measured.
    let image = await context.renderAsync();
    images.push(image);
    const resize = getPhotoResize(image.width, image.height);
    if (resize !== null) {
      image = await context.resize(resize).renderAsync();
      images.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (error) {
    throw new AppError('file-not-photo', String(error));
  } finally {
    [...images, context].forEach((sharedObject) => sharedObject.release());
  }
}

export function createExpoPhotoPicker(files: DeviceFiles): PhotoPicker {
  async function importPhotos({ assets }: ImagePickerResult): Promise<LocalFile[]> {
    const name = `${dayjs().format('YYYY-MM-DD HH.mm.ss')}.jpg`;
    const photos: LocalFile[] = [];
    // One at a time, because a decoded camera photo takes 50 MB or more.
    for (const { uri } of assets ?? []) {
      photos.push(await files.importFile(await compressPhoto(uri), { name, mime: JPEG_MIME }));
    }
    return photos;
  }

  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) throw new AppError('camera-denied', 'the camera permission is not granted');
      const result = await launchCameraAsync({ mediaTypes: ['images'] }).catch((error: unknown) => {
        // Before Android 10, the camera also asks for the storage permission.
        const isDenied = hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS');
        throw isDenied ? new AppError('camera-denied', String(error)) : error;
      });
      return importPhotos(result);
    },

    // The system's photo picker needs no permission.
    choosePhotos: async (maxCount) =>
      importPhotos(
        await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        }),
      ),
  };
}
