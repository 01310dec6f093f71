import { MEBIBYTE } from '../common/bytes';
import { AppError } from '../errors/AppError';
import { type AttachmentKind } from './attachment';

export const MAX_PDF_BYTES = 25 * MEBIBYTE;
export const MAX_PDF_PAGE_COUNT = 3_000;
export const MAX_PHOTO_BYTES = 10 * MEBIBYTE;
const MAX_PHOTO_SIDE_PIXELS = 2048;
export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';

/** PDF readers accept the `%PDF-` header anywhere in this many leading bytes. */
export const LEADING_BYTE_COUNT = 1024;

const PHOTO_SIGNATURES = [
  { mime: JPEG_MIME, signature: '\xff\xd8\xff' },
  { mime: 'image/png', signature: '\x89PNG\r\n\x1a\n' },
];

interface MediaFile {
  kind: AttachmentKind;
  name: string;
  sizeBytes: number;
}

/** Throws `file-empty`, `pdf-too-large` or `photo-too-large`. */
export function validateFileSize({ kind, name, sizeBytes }: MediaFile): void {
  if (sizeBytes === 0) throw new AppError('file-empty', 'sizeBytes is 0', { name });
  const maxBytes = kind === 'photo' ? MAX_PHOTO_BYTES : MAX_PDF_BYTES;
  if (sizeBytes > maxBytes) {
    const errorCode = kind === 'photo' ? 'photo-too-large' : 'pdf-too-large';
    throw new AppError(errorCode, `sizeBytes ${sizeBytes} is greater than ${maxBytes}`);
  }
}

/** Returns the MIME type that the content has. Throws `file-not-pdf` or `file-not-photo` if `kind` forbids it. */
export function detectMime({ kind, name }: MediaFile, leadingBytes: Uint8Array): string {
  const header = String.fromCharCode(...leadingBytes.subarray(0, LEADING_BYTE_COUNT));
  if (kind !== 'photo') {
    if (/%PDF-\d/.test(header)) return PDF_MIME;
    throw new AppError('file-not-pdf', 'the leading bytes have no PDF header', { name });
  }
  const format = PHOTO_SIGNATURES.find(({ signature }) => header.startsWith(signature));
  if (format) return format.mime;
  throw new AppError('file-not-photo', 'the leading bytes have no JPEG or PNG signature');
}

/** Returns the resize that limits the long side to `MAX_PHOTO_SIDE_PIXELS`, or `null` if it already fits. */
export function getPhotoResize(width: number, height: number): { width: number } | { height: number } | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) return null;
  return width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS };
}
