export type MediaErrorCode =
  | 'pdf-too-large'
  | 'pdf-too-many-pages'
  | 'photo-too-large'
  | 'file-empty'
  | 'file-not-pdf'
  | 'file-not-photo'
  | 'file-missing'
  | 'camera-denied'
  | 'storage-full'
  | 'upload-incomplete'
  | 'attachment-unavailable'
  | 'transfer-cancelled';
