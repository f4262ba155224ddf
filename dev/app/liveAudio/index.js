import createWebRtcLiveAudio from '@etudio/frontend/src/adapters/liveAudio/createWebRtcLiveAudio';
import { IS_BROWSER } from '../devHost';
import BrowserWebView from '../library/BrowserWebView';
import createFakeLiveAudio from './createFakeLiveAudio';
import SecureOriginWebView from './SecureOriginWebView';

function isFakeSelected() {
  if (process.env.EXPO_PUBLIC_LIVE_AUDIO === 'fake') return true;
  return IS_BROWSER && new URLSearchParams(window.location.search).get('liveAudio') === 'fake';
}

const WebView = IS_BROWSER ? BrowserWebView : SecureOriginWebView;

export default { LiveAudio: isFakeSelected() ? createFakeLiveAudio() : createWebRtcLiveAudio(WebView) };
