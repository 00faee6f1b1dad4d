import type { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

/** Metro expands this call into the modules under app/. */
export const routeContext: ComponentProps<typeof ExpoRoot>['context'] = require.context('../app');
