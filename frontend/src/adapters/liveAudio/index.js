import { WebView } from 'react-native-webview';
import createWebRtcLiveAudio from './createWebRtcLiveAudio';

export default { LiveAudio: createWebRtcLiveAudio(WebView) };
