import type { MemberPrincipal } from '@foyer/api/platform/principals/principals';
import type { RunningApi } from '@foyer/api/start-api';
import type { FakeClock } from '@foyer/api/test/fake-adapters';
import type { Community } from '@foyer/contracts/communities';
import type { Door } from '@foyer/contracts/doors';
import type { Unit } from '@foyer/contracts/units';

export type ApiApp = RunningApi['app'];

export type SeededDoors = Record<
  'mainEntrance' | 'garage' | 'packageRoom' | 'alderLobby' | 'birchLobby' | 'gym',
  Door
>;

export interface SeededResident extends MemberPrincipal {
  unitId: string;
}

export interface SeededMembers {
  manager: MemberPrincipal;
  concierge: MemberPrincipal;
  technician: MemberPrincipal;
  /** Ana and Marco share Alder 204. */
  ana: SeededResident;
  marco: SeededResident;
  /** Lives in Birch 302. */
  priya: SeededResident;
  neighbors: SeededResident[];
}

/** A seeded code, or a path under PUBLIC_URL, that the dashboard shows. */
export type Shortcut = { label: string; description: string } & (
  | { code: string }
  | { path: string }
);

export interface SeedContext {
  /** Resolves the API's services: `app.get(DoorsService)`. It neither listens nor runs jobs. */
  app: ApiApp;
  /** `clock.setTime` backdates what follows. Each feature's seed starts at system time. */
  clock: FakeClock;
  community: Community;
  units: Unit[];
  doors: SeededDoors;
  members: SeededMembers;
  addShortcut(shortcut: Shortcut): void;
}

export type FeatureSeed = (context: SeedContext) => Promise<void>;
