import { screen } from '@testing-library/react-native';
import { createAccessEvent } from './factories';
import { pressButton } from './interactions';
import { renderApp } from './render-app';

export const DOORS_ROUTE = 'GET /communities/{communityId}/doors';
export const UNLOCK_ROUTE = 'POST /communities/{communityId}/doors/{doorId}/unlock';
export const MEMBERSHIP_ROUTE = 'PATCH /communities/{communityId}/membership';

/** Renders the app with a door that opens, and resolves once its tile is shown. */
export async function renderHome(options = {}) {
  const app = await renderApp({ replies: { [UNLOCK_ROUTE]: createAccessEvent() }, ...options });
  await screen.findByText('Main entrance');
  return app;
}

export function tapDoor() {
  return pressButton(/^Main entrance/);
}
