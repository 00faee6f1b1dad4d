import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createNativeAdapters } from './src/adapters/native-adapters';
import { AppRoot } from './src/app-root';
import { resumeAutoUnlock } from './src/features/ble/ble-runtime';

const adapters = createNativeAdapters();

// iOS relaunches the app in the background at a door, where no component may ever mount.
void resumeAutoUnlock(adapters);

function App(): ReactElement {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
