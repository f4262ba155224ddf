import phoneAdapters from '@etudio/frontend/src/adapters/recording';
import { IS_BROWSER } from '../devHost';
import configureBrowserAudio from './configureBrowserAudio';

const BROWSER_ADAPTERS = {
  getFreeDiskBytes: () => Infinity,
  openAppSettings: () => window.alert('In the preview, allow the microphone in the site settings of the address bar.'),
};

if (IS_BROWSER) configureBrowserAudio();

export default IS_BROWSER ? BROWSER_ADAPTERS : phoneAdapters;
