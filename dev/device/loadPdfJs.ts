import type * as PdfJs from 'unpdf/pdfjs';

let pdfJsPromise: Promise<typeof PdfJs> | undefined;

/** Loads `dev/public/pdfjs.mjs`, a link to unpdf's build of pdf.js, which keeps it out of the app's bundle. */
export function loadPdfJs(): Promise<typeof PdfJs> {
  pdfJsPromise ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { type: 'module', src: '/pdfjs.mjs' });
    script.addEventListener('load', () => resolve(Reflect.get(globalThis, 'pdfjsLib')));
    script.addEventListener('error', reject);
    document.head.append(script);
  });
  return pdfJsPromise;
}
