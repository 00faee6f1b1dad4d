import type { Adapters } from '../../adapters/adapters';
import { restoreSession, useSessionStore } from '../auth/session-store';
import { AutoUnlockService } from './auto-unlock-service';
import { readEnabledCommunityIds } from './auto-unlock-storage';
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

function createRuntime(adapters: Adapters, token: string): BleRuntime {
  const scanner = new BeaconScanner(adapters.bleCentral);
  const credentialCache = new CredentialCache(adapters, token, () => autoUnlock.updateMonitoring());
  const autoUnlock: AutoUnlockService = new AutoUnlockService(adapters, credentialCache, scanner);
  return { credentialCache, scanner, autoUnlock };
}

/** Returns undefined while nobody is signed in. */
export function getBleRuntime(adapters: Adapters): BleRuntime | undefined {
  const { token } = useSessionStore.getState();
  if (token === null) return undefined;
  runtime ??= createRuntime(adapters, token);
  return runtime;
}

/** The entry point calls it at every launch, so that iOS can restore its scan in the background. */
export async function resumeAutoUnlock(adapters: Adapters): Promise<void> {
  try {
    if ((await readEnabledCommunityIds()).length === 0) return;
    await restoreSession(adapters);
    await getBleRuntime(adapters)?.autoUnlock.updateMonitoring();
  } catch (error) {
    adapters.crashReporter.reportError(error);
  }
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
