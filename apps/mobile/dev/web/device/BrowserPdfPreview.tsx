import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PdfPreviewProps } from '../../../src/device/documents';

const MAX_RENDERED_PAGE_COUNT = 10;
const PAGE_SCALE = 1.5;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocumentProxy } = await import('unpdf');
  const response = await fetch(uri);
  const pdf = await getDocumentProxy(await response.arrayBuffer());

  const canvases = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_RENDERED_PAGE_COUNT); pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PAGE_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    canvas.style.width = '100%';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

export function BrowserPdfPreview({ uri, style, onError }: PdfPreviewProps): ReactElement {
  const pageListRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent((error: unknown) => onError?.(error));

  useEffect(() => {
    const pageList = pageListRef.current;
    renderPages(uri).then(
      (canvases) => pageList?.replaceChildren(...canvases),
      (error: unknown) => reportError(error),
    );
  }, [uri]);

  return (
    <ScrollView style={style}>
      <div key={uri} ref={pageListRef} style={{ display: 'grid', gap: 8 }} />
    </ScrollView>
  );
}
