// The PDF viewer that runs in a WebView. Scrolling and pinch zoom are the WebView's own.
import debounce from 'lodash.debounce';
import { postToApp, reportFailure } from './appBridge';
import { createPageView } from './createPageView';
import { openPdf } from './openPdf';

const ZOOM_DEBOUNCE_MS = 150;

function observePages(pageViews, rootMargin, onChange) {
  const pageIndexesByElement = new Map(pageViews.map(({ element }, pageIndex) => [element, pageIndex]));
  const observer = new IntersectionObserver(
    (entries) => entries.forEach((entry) => onChange(pageIndexesByElement.get(entry.target), entry.isIntersecting)),
    { root: document, rootMargin },
  );
  for (const { element } of pageViews) observer.observe(element);
}

/** Keeps a canvas only for the pages within half a screen of the viewport, so that memory does not grow with length. */
function renderNearbyPages(pageViews) {
  const nearbyViews = new Set();
  observePages(pageViews, '50% 0px', (pageIndex, isNearby) => {
    const pageView = pageViews[pageIndex];
    if (isNearby) {
      nearbyViews.add(pageView);
      pageView.render();
    } else {
      nearbyViews.delete(pageView);
      pageView.release();
    }
  });
  const renderAtNewScale = () => nearbyViews.forEach((pageView) => pageView.render());
  visualViewport.addEventListener('resize', debounce(renderAtNewScale, ZOOM_DEBOUNCE_MS));
}

function reportPosition(pageViews) {
  observePages(pageViews, '-49% 0px -50%', (pageIndex, isAtCenter) => {
    if (isAtCenter) postToApp('positionChanged', { pageNumber: pageIndex + 1, pageCount: pageViews.length });
  });
}

async function showPdf() {
  const pdf = await openPdf();
  const defaultViewport = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageViews = Array.from({ length: pdf.numPages }, (_, index) => createPageView(pdf, index + 1, defaultViewport));
  document.body.append(...pageViews.map(({ element }) => element));
  renderNearbyPages(pageViews);
  reportPosition(pageViews);
}

showPdf().catch(reportFailure);
