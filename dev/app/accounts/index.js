import phoneAdapters from '@etudio/frontend/src/adapters/accounts';
import { IS_BROWSER } from '../devHost';

/** The page's address stands for the launch URL, and a history change for a link opened while the app runs. */
function watchBrowserLinks(onUrl) {
  function deliverUrl() {
    const url = window.location.href;
    window.history.replaceState(null, '', `/${window.location.search}`);
    onUrl(url);
  }

  deliverUrl();
  window.addEventListener('popstate', deliverUrl);
  return () => window.removeEventListener('popstate', deliverUrl);
}

export default IS_BROWSER ? { watchAppLinks: watchBrowserLinks } : phoneAdapters;
