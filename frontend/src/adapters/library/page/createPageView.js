import { RenderingCancelledException } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { postToApp, reportFailure } from './appBridge';

/** The limit of pdf.js's own viewer on phones: 20 MB for one canvas. */
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;

/**
 * Returns `{ element, render, release }` for one page. The element has the shape of `defaultViewport` until the page is
 * first rendered, and holds a canvas only between `render` and `release`.
 */
export function createPageView(pdf, pageNumber, defaultViewport) {
  const element = document.createElement('section');
  element.style.aspectRatio = defaultViewport.width / defaultViewport.height;
  let page = null;
  let isReleased = true;
  let renderTask = null;
  let renderScale = null;

  function replaceCanvas(...newCanvases) {
    // WebKit frees the memory of a canvas only when its size is zero or it is garbage collected.
    for (const canvas of element.children) canvas.width = 0;
    element.replaceChildren(...newCanvases);
  }

  function calculateScale({ width, height }) {
    const screenScale = (element.clientWidth * devicePixelRatio * visualViewport.scale) / width;
    return Math.min(screenScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  }

  async function renderPage() {
    isReleased = false;
    page ??= await pdf.getPage(pageNumber);
    const pageSize = page.getViewport({ scale: 1 });
    const scale = calculateScale(pageSize);
    if (isReleased || scale === 0 || scale === renderScale) return;

    element.style.aspectRatio = pageSize.width / pageSize.height;
    const viewport = page.getViewport({ scale });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    renderTask?.cancel();
    renderTask = page.render({ canvas, viewport });
    renderScale = scale;
    await renderTask.promise;
    replaceCanvas(canvas);
    postToApp('pageRendered');
  }

  return {
    element,

    /** Draws the page at the current width and zoom, unless it is already drawn so. */
    render() {
      renderPage().catch((error) => {
        if (!(error instanceof RenderingCancelledException)) reportFailure(error);
      });
    },

    release() {
      isReleased = true;
      renderScale = null;
      renderTask?.cancel();
      replaceCanvas();
      page?.cleanup();
    },
  };
}
