import type { Adapters } from '../../adapters/adapters';
import { type Session, useSessionStore } from '../auth/session-store';
import { AutoUnlockService } from './auto-unlock-service';
import { BeaconScanner } from './beacon-scanner';
import { CredentialCache } from './credential-cache';
import { deleteCredentials } from './credential-storage';

/** One session's BLE objects. They live outside React, because a background wake mounts nothing. */
interface BleRuntime {
  credentialCache: CredentialCache;
  scanner: BeaconScanner;
  autoUnlock: AutoUnlockService;
}

let runtime: BleRuntime | undefined;

function createRuntime(adapters: Adapters, session: Session): BleRuntime {
  const scanner = new BeaconScanner(adapters.bleCentral);
  const credentialCache = new CredentialCache(adapters, session, () =>
    autoUnlock.updateMonitoring(),
  );
  const autoUnlock: AutoUnlockService = new AutoUnlockService(adapters, credentialCache, scanner);
  return { credentialCache, scanner, autoUnlock };
}

/** Returns undefined while nobody is signed in. */
export function getBleRuntime(adapters: Adapters): BleRuntime | undefined {
  const { origin, token } = useSessionStore.getState();
  if (origin === null || token === null) return undefined;
  runtime ??= createRuntime(adapters, { origin, token });
  return runtime;
}

export async function clearBleData({ secureStorage }: Adapters): Promise<void> {
  const endedRuntime = runtime;
  runtime = undefined;
  endedRuntime?.scanner.closeScanner();
  await Promise.allSettled([
    endedRuntime?.autoUnlock.closeService(),
    endedRuntime?.credentialCache.closeCache(),
  ]);
  await deleteCredentials(secureStorage);
}
