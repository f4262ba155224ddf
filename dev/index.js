// The dev entry of the app: the production App, with the emulators and stand-ins in its adapters.
import App from '@etudio/frontend/App';
import { registerRootComponent } from 'expo';
import growTextAreas from './app/browser/growTextAreas';
import remeasureSliders from './app/browser/remeasureSliders';
import simulateFontScale from './app/browser/simulateFontScale';
import createDevAdapters from './app/createDevAdapters';
import { IS_BROWSER } from './app/devHost';

if (IS_BROWSER) {
  growTextAreas();
  remeasureSliders();
  simulateFontScale();
}

const adapters = createDevAdapters();

registerRootComponent(() => <App adapters={adapters} />);
