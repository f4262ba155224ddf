import phoneAdapters from '@etudio/frontend/src/adapters/library';
import { IS_BROWSER } from '../devHost';
import BrowserWebView from './BrowserWebView';

export default IS_BROWSER ? { ...phoneAdapters, WebView: BrowserWebView } : phoneAdapters;
