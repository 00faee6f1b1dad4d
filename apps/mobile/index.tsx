import './src/polyfills';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createNativeAdapters } from './src/adapters/native-adapters';
import { AppRoot } from './src/app-root';

const adapters = createNativeAdapters();

function App(): ReactElement {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
