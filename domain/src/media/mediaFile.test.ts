import { detectMime, getPhotoResize } from './mediaFile';

function detectTextMime(kind, text) {
  return detectMime({ kind, name: 'Scan.pdf', sizeBytes: text.length }, Buffer.from(text, 'latin1'));
}

describe('detectMime', () => {
  it.each([
    ['pdf', '%PDF-1.7', 'application/pdf'],
    ['manual', '\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
    ['photo', '\xff\xd8\xff\xe0', 'image/jpeg'],
    ['photo', '\x89PNG\r\n\x1a\n', 'image/png'],
  ])('accepts a %s that starts with %j', (kind, text, expectedMime) => {
    expect(detectTextMime(kind, text)).toBe(expectedMime);
  });

  it('names the file that is not a PDF', () => {
    expect(() => detectTextMime('pdf', '<!doctype html>')).toThrow(
      expect.objectContaining({ errorCode: 'file-not-pdf', values: { name: 'Scan.pdf' } }),
    );
  });
});

describe('getPhotoResize', () => {
  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
    [2049, 2049, { width: 2048 }],
    [2048, 1536, null],
    [640, 480, null],
  ])('resizes %d by %d with %j', (width, height, expectedResize) => {
    expect(getPhotoResize(width, height)).toEqual(expectedResize);
  });
});
