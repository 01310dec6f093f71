import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { type PDFDocumentProxy } from 'unpdf/pdfjs';

import { type PdfViewerProps } from '../../src/adapters/device/DeviceDependencies';
import { spacing, useTheme } from '../../src/theme';
import { loadPdfJs } from './loadPdfJs';

interface LoadedPdf {
  pdf: PDFDocumentProxy;
  aspectRatio: number;
}

/** Pages this close to the current one are drawn. */
const DRAWN_PAGE_DISTANCE = 2;

async function loadPdf(uri: string): Promise<LoadedPdf> {
  const [{ getDocument }, response] = await Promise.all([loadPdfJs(), fetch(uri)]);
  const pdf = await getDocument({ data: await response.arrayBuffer(), useSystemFonts: true }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, aspectRatio: width / height };
}

async function drawPage(pdf: PDFDocumentProxy, pageNumber: number, canvas: HTMLCanvasElement): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const scale = (canvas.clientWidth * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  canvas.dataset.testid = `pdf-page-${pageNumber}`;
}

function PageCanvas({ pdf, pageNumber }: { pdf: PDFDocumentProxy; pageNumber: number }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    if (canvasRef.current) drawPage(pdf, pageNumber, canvasRef.current).catch(console.error);
  }, [pageNumber, pdf]);
  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}

/** Gives each page the test id `pdf-page-<pageNumber>` once it is drawn. */
export function BrowserPdfViewer({
  uri,
  initialPageNumber,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedPdf, setLoadedPdf] = useState<LoadedPdf | null>(null);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const pageCount = loadedPdf?.pdf.numPages ?? 0;
  const reportError = useEffectEvent(onError);
  const reportPage = useEffectEvent(onPageChange);

  useEffect(() => {
    loadPdf(uri).then(setLoadedPdf, () => reportError());
  }, [uri]);

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (container && pageCount > 0)
      container.scrollTop = (container.scrollHeight * (initialPageNumber - 1)) / pageCount;
  }, [initialPageNumber, pageCount]);

  useEffect(() => {
    if (pageCount > 0) reportPage(pageNumber, pageCount);
  }, [pageCount, pageNumber]);

  return (
    <div
      ref={containerRef}
      onScroll={({ currentTarget: { scrollTop, scrollHeight } }) =>
        setPageNumber(Math.round((scrollTop / scrollHeight) * pageCount) + 1)
      }
      style={{ flex: '1 1 0', overflowY: 'auto', background: colors.border }}
    >
      {loadedPdf &&
        Array.from({ length: pageCount }, (_, pageIndex) => (
          <div
            key={pageIndex}
            style={{
              position: 'relative',
              marginBottom: spacing.sm,
              aspectRatio: loadedPdf.aspectRatio,
              background: colors.paper,
            }}
          >
            {Math.abs(pageIndex + 1 - pageNumber) <= DRAWN_PAGE_DISTANCE && (
              <PageCanvas pdf={loadedPdf.pdf} pageNumber={pageIndex + 1} />
            )}
          </div>
        ))}
    </div>
  );
}
