import { registerRootComponent } from 'expo';
import { phoneAdapters } from './src/adapters/phone';
import { App } from './src/App';

registerRootComponent(() => <App adapters={phoneAdapters} />);
