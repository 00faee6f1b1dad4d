import { pino } from 'pino';
import { parseConfig } from './config';
import { WeriftKioskLink } from './kiosk/werift-kiosk-link';
import { SetupError } from './setup-error';
import { startGateway } from './start-gateway';
import { SipTrunk } from './trunk/sip-trunk';

/** EX_CONFIG in sysexits.h. The systemd unit does not restart the service after it. */
const SETUP_ERROR_EXIT_CODE = 78;

const logger = pino();

try {
  const config = parseConfig(process.env);
  const gateway = await startGateway({
    config,
    adapters: {
      trunk: new SipTrunk({ sip: config.sip, media: config.media, logger }),
      createKioskLink: (options) => new WeriftKioskLink(options),
      logger,
    },
  });
  process.once('SIGINT', gateway.stop);
  process.once('SIGTERM', gateway.stop);
  await gateway.waitUntilStopped();
  logger.info('Gateway stopped');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  logger.fatal(error.message);
  process.exitCode = SETUP_ERROR_EXIT_CODE;
}

// SIP.js keeps a transaction's timers running for 32 s after its connection has closed.
process.exit();
