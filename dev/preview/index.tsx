import '@expo/metro-runtime';
import './src/preview.css';
import { AppRoot } from '@foyer/mobile/src/app-root';
import { startRuntime } from '@foyer/mobile/src/runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createBrowserAdapters } from './src/browser-adapters';

const adapters = createBrowserAdapters();

startRuntime(adapters);

function Preview(): ReactElement {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(Preview);
