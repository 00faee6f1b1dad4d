import { mkdir } from 'node:fs/promises';
import type { ControllerPairing } from '@foyer/contracts/door-controllers';
import { type Logger, pino } from 'pino';
import { ApiClient } from './api/api-client';
import { TokenRejectedError } from './api/api-socket';
import { requestPairing } from './api/request-pairing';
import type { BlePeripheral } from './ble/ble-peripheral';
import { startBle } from './ble/start-ble';
import type { ControllerConfig } from './config';
import { Door } from './door/door';
import { RulesState } from './door/rules-state';
import type { Relay } from './relay/relay';
import { SetupError } from './setup-error';
import { Journal } from './state/journal';
import { archivePairing, readPairing, writePairing } from './state/pairing-file';
import { CommandExecutor } from './unlock/command-executor';

export interface ControllerAdapters {
  relay: Relay;
  /** Called once the controller is paired. Without a peripheral, the door has no BLE entry. */
  openBlePeripheral?: () => Promise<BlePeripheral | undefined>;
  /** Defaults to a logger that writes nothing. */
  logger?: Logger;
}

export interface ControllerHandle {
  controllerId: string;
  doorId: string;
  /** Resolves once the controller is connected and has reported its commands. Rejects if it stops. */
  waitUntilOnline(): Promise<void>;
  /** Resolves after stop(). Rejects with a SetupError if the API rejects the token. */
  waitUntilStopped(): Promise<void>;
  /** Finishes the commands in progress, then closes the socket and the journal. */
  stop(): Promise<void>;
}

/** Resolves once the controller is paired. It connects and reconnects in the background. */
export async function startController({
  config,
  adapters,
}: {
  config: ControllerConfig;
  adapters: ControllerAdapters;
}): Promise<ControllerHandle> {
  const { relay, logger = pino({ enabled: false }, process.stdout) } = adapters;

  // Opening the journal first proves that stateDirectory is writable before pairingCode is spent.
  await mkdir(config.stateDirectory, { recursive: true, mode: 0o700 });
  const journal = await Journal.open(config.stateDirectory, logger);
  const { controllerId, doorId, token } = await ensurePairing(config, logger);

  const rulesState = await RulesState.open(config.stateDirectory, controllerId);
  const door = new Door({ doorId, rulesState, relay, journal, logger });
  const executor = new CommandExecutor({ journal, door, logger });
  const peripheral = await adapters.openBlePeripheral?.();
  const ble =
    peripheral &&
    (await startBle(peripheral, { ...config, controllerId, doorId, journal, door, logger }));
  const client = new ApiClient({
    apiUrl: config.apiUrl,
    token,
    journal,
    door,
    executor,
    ble,
    logger,
  });

  async function closeExecutors(): Promise<void> {
    await Promise.all([executor.close(), ble?.executor.close()]);
    await door.close();
  }

  async function runUntilStopped(): Promise<void> {
    try {
      await client.maintainConnection();
    } catch (error) {
      if (!(error instanceof TokenRejectedError)) throw error;
      await archivePairing(config.stateDirectory);
      logger.error(
        { doorId, unacknowledgedEntries: journal.getUnacknowledgedEntries() },
        'Token rejected; the journal is kept for the next pairing',
      );
      throw new SetupError(
        `The API at ${config.apiUrl} rejected the token of controller ${controllerId}. ` +
          'Set PAIRING_CODE to a new code for the door and restart.',
      );
    } finally {
      await closeExecutors();
      peripheral?.close();
      await journal.close();
    }
  }

  const termination = runUntilStopped();
  const settledTermination = Promise.allSettled([termination]);

  return {
    controllerId,
    doorId,
    waitUntilOnline: (): Promise<void> => client.waitUntilOnline(),
    waitUntilStopped: (): Promise<void> => termination,
    stop: async (): Promise<void> => {
      await closeExecutors();
      await client.close();
      await settledTermination;
    },
  };
}

async function ensurePairing(config: ControllerConfig, logger: Logger): Promise<ControllerPairing> {
  const savedPairing = await readPairing(config.stateDirectory);
  if (savedPairing) return savedPairing;

  if (config.pairingCode === undefined) {
    throw new SetupError(`PAIRING_CODE is required: ${config.stateDirectory} holds no pairing`);
  }
  const pairing = await requestPairing(config.apiUrl, config.pairingCode, logger);
  await writePairing(config.stateDirectory, pairing);
  logger.info({ doorId: pairing.doorId }, 'Controller paired');
  return pairing;
}
