import { registerRootComponent } from 'expo';
import App from './App';
import createAdapters from './src/adapters/createAdapters';

const adapters = createAdapters();

registerRootComponent(() => <App adapters={adapters} />);
