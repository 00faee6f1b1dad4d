import {
  createValidValue,
  type InputCase,
  type JsonSchema,
  listInputCases,
  type SampleValues,
} from './input-cases';

export interface SocketEvent {
  namespace: string;
  eventName: string;
  /** undefined for an event without a payload. */
  schema?: JsonSchema;
}

// Keys under which Nest's decorators store their arguments.
const GATEWAY_OPTIONS_KEY = 'websockets:gateway_options';
const EVENT_NAME_KEY = 'message';
const PARAMETERS_KEY = '__routeArguments__';

const gatewayModules = import.meta.glob('../../../apps/api/src/**/*{gateway,gateways,sockets}.ts', {
  eager: true,
});

function listGatewayEvents(gateway): SocketEvent[] {
  const { namespace = '/' } = Reflect.getMetadata(GATEWAY_OPTIONS_KEY, gateway);
  return Object.getOwnPropertyNames(gateway.prototype).flatMap((methodName) => {
    const method = gateway.prototype[methodName];
    const eventName = method && Reflect.getMetadata(EVENT_NAME_KEY, method);
    if (!eventName) return [];
    const parameters = Object.values(Reflect.getMetadata(PARAMETERS_KEY, gateway, methodName));
    const payloadSchema = parameters.find((parameter) => parameter.schema)?.schema;
    return { namespace, eventName, schema: payloadSchema?.toJSONSchema({ io: 'input' }) };
  });
}

/** Lists every event that the API's gateways subscribe to. */
export function listSocketEvents(): SocketEvent[] {
  return Object.values(gatewayModules)
    .flatMap((gatewayModule) => Object.values(gatewayModule))
    .filter((value) => typeof value === 'function')
    .filter((value) => Reflect.hasMetadata(GATEWAY_OPTIONS_KEY, value))
    .flatMap(listGatewayEvents);
}

/** An event without a schema ignores its payload, so it accepts every one. */
export function listPayloadCases(
  schema: JsonSchema | undefined,
  samples: SampleValues,
): InputCase[] {
  const cases = listInputCases(schema ?? {}, 'payload', samples);
  if (!schema) return cases.map((inputCase) => ({ ...inputCase, expectedOutcome: 'success' }));
  const value = createValidValue(schema, 'payload', samples);
  return [{ description: 'valid input', value, expectedOutcome: 'success' }, ...cases];
}
