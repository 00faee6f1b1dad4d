import * as z from 'zod';
import { idSchema } from './common';

/** "app" rings first. The others ring when none of the member's devices confirms that it rings. */
export const RING_CHANNELS = ['app', 'link', 'telephone'] as const;
export type RingChannelName = (typeof RING_CHANNELS)[number];

const channelSettingSchema = z
  .object({
    channel: z.enum(RING_CHANNELS),
    isEnabled: z.boolean(),
    destination: z
      .string()
      .nullable()
      .describe('A phone number, an email address or a device’s name. null when there is none.'),
  })
  .meta({ id: 'ChannelSetting' });
export type ChannelSetting = z.infer<typeof channelSettingSchema>;

export const ringSettingsSchema = z
  .object({ channels: z.array(channelSettingSchema).describe('Those that this server offers.') })
  .meta({ id: 'RingSettings' });
export type RingSettings = z.infer<typeof ringSettingsSchema>;

export const updateRingSettingSchema = z.object({
  channel: z.enum(RING_CHANNELS),
  isEnabled: z.boolean(),
});
export type UpdateRingSettingInput = z.infer<typeof updateRingSettingSchema>;

export const testCallSchema = z
  .object({ rungChannels: z.array(z.enum(RING_CHANNELS)) })
  .meta({ id: 'TestCall' });
export type TestCall = z.infer<typeof testCallSchema>;

export const unreachableUnitSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    building: z.string(),
    residentCount: z.int().describe('0 when nobody has joined the unit.'),
  })
  .meta({ id: 'UnreachableUnit' });
export type UnreachableUnit = z.infer<typeof unreachableUnitSchema>;
