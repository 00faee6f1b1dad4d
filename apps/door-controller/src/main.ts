import { pino } from 'pino';
import { hasBluetoothAdapter, openBlenoPeripheral } from './ble/bleno-peripheral';
import { parseConfig } from './config';
import { ShellyRelay } from './relay/shelly-relay';
import { SetupError } from './setup-error';
import { startController } from './start-controller';

/** EX_CONFIG in sysexits.h. The systemd unit does not restart the service after it. */
const SETUP_ERROR_EXIT_CODE = 78;

const logger = pino();

try {
  const config = parseConfig(process.env);
  const relay = new ShellyRelay(config.relay);
  const isBleEnabled = config.isBleEnabled ?? hasBluetoothAdapter();
  if (!isBleEnabled) logger.warn('Bluetooth is off; the door cannot be opened during an outage');
  const openBlePeripheral = isBleEnabled ? () => openBlenoPeripheral(logger) : undefined;
  const controller = await startController({
    config,
    adapters: { relay, openBlePeripheral, logger },
  });
  // bleno exits at once on SIGINT unless a later listener is still registered.
  process.on('SIGINT', controller.stop);
  process.once('SIGTERM', controller.stop);
  await controller.waitUntilStopped();
  logger.info('Controller stopped');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  logger.fatal(error.message);
  process.exitCode = SETUP_ERROR_EXIT_CODE;
}

// bleno polls the adapter on a timer that its stop() does not clear.
process.exit();
