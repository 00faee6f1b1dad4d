import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { type Adapters, AdaptersContext } from './adapters/adapters';
import { routeContext } from './routes';

// StartupLoader hides the splash screen once the stored session has been read.
void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
