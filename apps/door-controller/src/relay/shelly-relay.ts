import * as z from 'zod';
import { type PulseRequest, type Relay, RelayRefusedError } from './relay';
import { type ShellyAddress, ShellyRpcClient } from './shelly-rpc-client';

export const SWITCH_ID = 0;

// was_on is the previous state of the switch, so either value confirms the request.
const switchSetSchema = z.object({ was_on: z.boolean() });
const switchStatusSchema = z.object({ errors: z.array(z.string()).default([]) });
// An input of type "button" has the state null, and fails this schema.
const inputStatusSchema = z.object({ state: z.boolean() });

export interface ShellyConfig extends ShellyAddress {
  /** The input to which a door sensor would be wired. */
  inputId: number;
}

export class ShellyRelay implements Relay {
  private readonly client: ShellyRpcClient;
  private readonly inputId: number;

  constructor(config: ShellyConfig) {
    this.client = new ShellyRpcClient(config);
    this.inputId = config.inputId;
  }

  async sendPulse({ durationMs, deadlineMs }: PulseRequest): Promise<void> {
    const params = { id: SWITCH_ID, on: true, toggle_after: durationMs / 1000 };
    await this.client.callMethod({ method: 'Switch.Set', params, deadlineMs }, switchSetSchema);
  }

  async endPulse(deadlineMs: number): Promise<void> {
    const params = { id: SWITCH_ID, on: false };
    await this.client.callMethod({ method: 'Switch.Set', params, deadlineMs }, switchSetSchema);
  }

  async probeSwitch(deadlineMs: number): Promise<void> {
    const request = { method: 'Switch.GetStatus', params: { id: SWITCH_ID }, deadlineMs };
    const { errors } = await this.client.callMethod(request, switchStatusSchema);
    if (errors.length > 0) throw new RelayRefusedError(`The switch reports ${errors.join(', ')}`);
  }

  async readInput(deadlineMs: number): Promise<boolean> {
    const request = { method: 'Input.GetStatus', params: { id: this.inputId }, deadlineMs };
    return (await this.client.callMethod(request, inputStatusSchema)).state;
  }
}
