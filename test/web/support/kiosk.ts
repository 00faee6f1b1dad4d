import { createPairedKiosk } from '@foyer/api/test/test-kiosks';
import type { Locator, Page } from '@playwright/test';
import type { Backend } from '../../support/backend';
import { confineWebRtc } from '../../support/loopback-webrtc';

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name });
}

export function getStartHeading(page: Page): Locator {
  return getHeading(page, 'Welcome to Maple Court');
}

/** Opens a paired kiosk in `page`. The resident lives in North 204. */
export async function openKiosk(backend: Backend, page: Page) {
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor();
  const unit = await community.createUnit({ label: '204' });
  await community.createUnit({ label: '1204', building: 'East' });
  await community.createUnit({ label: '3-B' });
  const resident = await community.createResident({ unit, displayName: 'José O’Neill' });
  const kiosk = await createPairedKiosk(community.manager, door);
  await page.addInitScript(confineWebRtc);
  await page.goto(`/kiosk#token=${kiosk.token}`);
  await getStartHeading(page).waitFor();

  return {
    community,
    door,
    kiosk,
    resident,
    updateSettings: (settings: object) => resident.patch(`${community.path}/membership`, settings),
    listCalls: async () => (await resident.get('/calls')).body,
  };
}
