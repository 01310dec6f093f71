import { type MediaErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const media = {
  photo: 'Photo',
  openPhoto: 'Open photo',
  openFile: 'Open {{name}}',
  removePhoto: 'Remove photo',
  removeFile: 'Remove {{name}}',
  share: 'Share',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  singlePage: '1 page',
  pageCount: '{{pageCount}} pages',
  pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
  source: {
    title: 'Attach',
    photoTitle: 'Add a photo',
    takePhoto: 'Take photo',
    takePhotoHint: 'A part, a display or the wiring',
    choosePhoto: 'Choose photo',
    choosePhotoHint: 'From the photos on this phone',
    choosePdf: 'Choose PDF',
    choosePdfHint: 'A scan report or a manual, up to 25 MB',
  },
  cameraDenied: {
    title: 'The camera is turned off',
    message: 'Rigwright may not use the camera. Allow it in Settings, or use a photo you already have.',
    openSettings: 'Open Settings',
  },
  upload: {
    waiting: 'Waiting',
    offline: 'Uploads when online',
    uploading: 'Uploading {{name}}',
    reading: 'Reading the text…',
    failed: 'Not uploaded',
    retry: 'Retry',
  },
  unreadable: {
    title: 'The text in “{{name}}” could not be read',
    label: 'Text not readable',
    scanned: 'It holds only pictures. Type the fault codes, or export the report from the tool as a PDF.',
    encrypted: 'It is locked with a password. Send a copy without one, or type the fault codes.',
    damaged: 'It seems to be damaged. Export it again, or type the fault codes.',
  },
  viewer: {
    downloading: 'Downloading…',
    offlineTitle: 'Not saved on this phone',
    offlineMessage: 'It opens by itself when you are back online.',
    failedTitle: 'This PDF cannot be shown here.',
    failedNextStep: 'It may be locked or damaged. Share it to try it in another app.',
    zoomHint: 'Pinch or double-tap to zoom',
  },
};

export const mediaErrors: ErrorTable<MediaErrorCode> = {
  'pdf-too-large': { title: 'File is larger than 25 MB.', nextStep: 'Split or compress it.' },
  'pdf-too-many-pages': { title: 'The PDF has more than 3,000 pages.', nextStep: 'Split it into parts.' },
  'photo-too-large': {
    title: 'The photo is larger than 10 MB.',
    nextStep: 'Take it again or choose another.',
  },
  'file-empty': { title: '“{{name}}” is empty.', nextStep: 'Save or download it again.' },
  'file-not-pdf': {
    title: '“{{name}}” is not a PDF.',
    nextStep: 'Save it as a PDF, or attach a photo of it.',
  },
  'file-not-photo': { title: 'The photo could not be read.', nextStep: 'Take it again or choose another.' },
  'file-missing': {
    title: 'The file is no longer on this phone.',
    nextStep: 'Remove it and attach it again.',
  },
  'camera-denied': {
    title: 'The camera is turned off.',
    nextStep: 'Allow it in Settings, or choose a photo.',
  },
  'storage-full': {
    title: 'Your company has used its {{limit}} GB for photos and PDFs.',
    nextStep: 'Delete old chats or manuals to make room.',
  },
  'upload-incomplete': { title: 'Only part of the file arrived.', nextStep: 'Try again to send the rest.' },
  'attachment-unavailable': {
    title: 'An attachment is no longer available.',
    nextStep: 'Remove it and attach it again.',
  },
  'transfer-cancelled': { title: 'The transfer was cancelled.', nextStep: 'Try again when you are ready.' },
};
