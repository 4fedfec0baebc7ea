import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './src/adapters/browser';
import { App } from './src/App';

registerRootComponent(() => <App adapters={browserAdapters} />);
