import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createNativeAdapters } from './src/adapters/native-adapters';
import { AppRoot } from './src/app-root';
import { startRuntime } from './src/runtime';

const adapters = createNativeAdapters();

startRuntime(adapters);

function App(): ReactElement {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
