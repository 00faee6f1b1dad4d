import { isDeviceOnline } from '@foyer/contracts/device-presence';
import { Gauge, Registry } from 'prom-client';
import type { Executor } from '#platform/database/database';
import { countSentMessages } from '#platform/sent-messages/sent-messages.repository';
import { MESSAGE_CHANNELS } from '#platform/sent-messages/sent-messages.tables';
import * as repository from './metrics.repository';

/** Reads the gauges that describe the whole installation, and so are equal on every API process. */
export async function collectDatabaseGauges(executor: Executor, now: Date): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });

  const devices = createGauge('foyer_devices', 'Paired devices', 'kind', 'state');
  for (const kind of repository.DEVICE_KINDS) {
    const rows = await repository.selectDevicePresence(executor, kind);
    const onlineCount = rows.filter((row) => isDeviceOnline(row, now)).length;
    devices.set({ kind, state: 'online' }, onlineCount);
    devices.set({ kind, state: 'offline' }, rows.length - onlineCount);
  }

  const calls = createGauge('foyer_calls', 'Calls in progress', 'state');
  for (const state of ['ringing', 'answered']) calls.set({ state }, 0);
  for (const { state, callCount } of await repository.countOpenCalls(executor)) {
    calls.set({ state }, callCount);
  }

  const jobs = createGauge('foyer_jobs', 'Background jobs', 'state');
  for (const state of repository.JOB_STATES) jobs.set({ state }, 0);
  for (const { state, jobCount } of await repository.countJobs(executor)) {
    jobs.set({ state }, jobCount);
  }

  const sent = createGauge('foyer_sent_messages', 'Mail and texts of the last 24 hours', 'channel');
  const queued = createGauge('foyer_outbox_messages', 'Queued mail and texts', 'channel');
  for (const channel of MESSAGE_CHANNELS) {
    sent.set({ channel }, (await countSentMessages(executor, channel, now)).perDay);
    queued.set({ channel }, 0);
  }
  for (const { channel, messageCount } of await repository.countQueuedMessages(executor)) {
    queued.set({ channel }, messageCount);
  }

  const losses = createGauge(
    'foyer_uncopied_access_losses',
    'Losses of access not yet in file storage',
  );
  losses.set(await repository.countUncopiedLosses(executor));
  return registry;
}
