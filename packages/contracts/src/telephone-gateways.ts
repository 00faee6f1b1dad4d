import * as z from 'zod';
import { idSchema } from './common';
import type { Acknowledge } from './sockets';

export const TELEPHONE_GATEWAY_NAMESPACE = '/telephone-gateways';

/** Each is a directory of the gateway's prompts. */
export const PROMPT_LANGUAGES = ['en', 'es', 'zh-Hans'] as const;
export type PromptLanguage = (typeof PROMPT_LANGUAGES)[number];

/** A rejecting trunk responds, but has refused the latest calls. Calls are still attempted. */
export const TRUNK_STATUSES = ['available', 'rejecting', 'unreachable'] as const;
export type TrunkStatus = (typeof TRUNK_STATUSES)[number];

export const testCallCommandSchema = z.object({
  phoneNumber: z.e164(),
  // An API that knows more languages than the gateway must still reach the resident.
  language: z.enum(PROMPT_LANGUAGES).catch('en'),
});
export type TestCallCommand = z.infer<typeof testCallCommandSchema>;

/** With callToken, the gateway takes part in the call as the page of a call link does. */
export const dialCommandSchema = testCallCommandSchema.extend({
  visitId: idSchema,
  callToken: z.string(),
});
export type DialCommand = z.infer<typeof dialCommandSchema>;

export const gatewayHeartbeatSchema = z.object({ trunkStatus: z.enum(TRUNK_STATUSES) });
export type GatewayHeartbeat = z.infer<typeof gatewayHeartbeatSchema>;

export interface ServerToGatewayEvents {
  'telephone:dial': (command: DialCommand) => void;
  'telephone:test-call': (command: TestCallCommand) => void;
}

export interface GatewayToServerEvents {
  'telephone:heartbeat': (heartbeat: GatewayHeartbeat, acknowledge?: Acknowledge) => void;
}
