import { NodeProcess } from './node-process';
import { assertBuildOutput, getRepositoryPath } from './repository-path';

const ENTRY_PATH = 'apps/telephone-gateway/dist/main.js';

/** Turns on the API's telephone channel, and authenticates a gateway to it. */
export const GATEWAY_TOKEN_ENVIRONMENT = {
  TELEPHONE_GATEWAY_TOKEN: 'test-gateway-token-of-at-least-32-characters',
};

/** Runs the telephone gateway's production build. Resolves once the API can dial through it. */
export async function startGatewayProcess(environment: NodeJS.ProcessEnv): Promise<NodeProcess> {
  assertBuildOutput(ENTRY_PATH);
  const gateway = new NodeProcess([getRepositoryPath(ENTRY_PATH)], {
    env: { ...GATEWAY_TOKEN_ENVIRONMENT, ...environment },
  });
  await gateway.waitForOutput(/Gateway online, trunk available/);
  return gateway;
}
