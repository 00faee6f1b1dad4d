import * as z from 'zod';
import { connectBeforeDeadline } from './relay-connection';
import { type ShellyConfig, SWITCH_ID } from './shelly-relay';
import { ShellyRpcClient } from './shelly-rpc-client';

const INSPECTION_TIMEOUT_MS = 15_000;
const MAX_AUTO_OFF_SECONDS = 30;

const deviceInfoSchema = z.object({ auth_en: z.boolean() });
const switchConfigSchema = z.object({
  in_mode: z.string().optional(),
  initial_state: z.string(),
  auto_on: z.boolean().optional(),
  auto_off: z.boolean(),
  auto_off_delay: z.number(),
});
const inputConfigSchema = z.object({ type: z.string(), factory_reset: z.boolean().optional() });

// A model that lacks a feature omits its key.
const featureSchema = z.object({ enable: z.boolean().optional() }).optional();
const deviceConfigSchema = z.looseObject({
  wifi: z.object({ ap: featureSchema }).optional(),
  ble: z.object({ enable: z.boolean().optional(), rpc: featureSchema }).optional(),
  cloud: featureSchema,
  mqtt: featureSchema,
  ws: featureSchema,
  matter: featureSchema,
});

export interface Finding {
  isPassed: boolean;
  description: string;
}

function checkSwitchConfig(config: z.infer<typeof switchConfigSchema>): Finding[] {
  return [
    { description: 'Output at power-on must be off', isPassed: config.initial_state === 'off' },
    {
      description: 'Input mode must be detached',
      isPassed: config.in_mode === undefined || config.in_mode === 'detached',
    },
    { description: 'Auto on must be off', isPassed: !config.auto_on },
    {
      description: `Auto off must be on, at ${MAX_AUTO_OFF_SECONDS} s or less`,
      isPassed: config.auto_off && config.auto_off_delay <= MAX_AUTO_OFF_SECONDS,
    },
  ];
}

function checkDeviceConfig(config: z.infer<typeof deviceConfigSchema>, inputId: number): Finding[] {
  const { wifi, ble, cloud, mqtt, ws, matter } = config;
  const findings = [
    { description: 'Access point must be off', isPassed: !wifi?.ap?.enable },
    { description: 'Bluetooth must be off', isPassed: !(ble?.enable ?? ble?.rpc?.enable) },
    { description: 'Cloud must be off', isPassed: !cloud?.enable },
    { description: 'MQTT must be off', isPassed: !mqtt?.enable },
    { description: 'Outbound WebSocket must be off', isPassed: !ws?.enable },
    { description: 'Matter must be off', isPassed: !matter?.enable },
  ];
  const input = inputConfigSchema.optional().parse(config[`input:${inputId}`]);
  if (!input) return findings;
  return [
    ...findings,
    {
      description: `Input ${inputId} must have the type switch`,
      isPassed: input.type === 'switch',
    },
    {
      description: `Factory reset by input ${inputId} must be off`,
      isPassed: !input.factory_reset,
    },
  ];
}

/** Reads the relay's settings and switches nothing. Throws at the first request that fails. */
export async function* inspectRelay(config: ShellyConfig): AsyncGenerator<Finding> {
  const deadlineMs = performance.now() + INSPECTION_TIMEOUT_MS;
  const { stream, fingerprint } = await connectBeforeDeadline(new URL(config.url), deadlineMs);
  stream.destroy();
  yield { description: `Connection to ${config.url}`, isPassed: true };
  if (fingerprint) {
    const description = `Fingerprint must be pinned: RELAY_CERTIFICATE_SHA256=${fingerprint}`;
    yield { description, isPassed: fingerprint === config.certificateSha256 };
  }

  // A certificate is trusted on first use. One that differs from the pinned one gets no login.
  const certificateSha256 = config.certificateSha256 ?? fingerprint;
  const client = new ShellyRpcClient({ ...config, certificateSha256 });
  const switchConfig = await client.callMethod(
    { method: 'Switch.GetConfig', params: { id: SWITCH_ID }, deadlineMs },
    switchConfigSchema,
  );
  const deviceInfo = await client.callMethod(
    { method: 'Shelly.GetDeviceInfo', deadlineMs },
    deviceInfoSchema,
  );
  const deviceConfig = await client.callMethod(
    { method: 'Shelly.GetConfig', deadlineMs },
    deviceConfigSchema,
  );
  yield {
    description: 'Authentication must be on, and accept RELAY_PASSWORD',
    isPassed: deviceInfo.auth_en,
  };
  yield* checkSwitchConfig(switchConfig);
  yield* checkDeviceConfig(deviceConfig, config.inputId);
}
