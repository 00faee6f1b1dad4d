import { createLogger } from '@foyer/api/platform/logging/logger';
import { parseConfig } from '@foyer/telephone-gateway/config';
import { WeriftKioskLink } from '@foyer/telephone-gateway/kiosk/werift-kiosk-link';
import { type GatewayHandle, startGateway } from '@foyer/telephone-gateway/start-gateway';
import type { MockTelephone } from '@foyer/telephone-gateway/test/mock-telephone';
import { MockTrunk } from '@foyer/telephone-gateway/test/mock-trunk';
import { SipTrunk } from '@foyer/telephone-gateway/trunk/sip-trunk';
import { TELEPHONE_GATEWAY_TOKEN } from '../api-config';

const BUSY_STATUS_CODE = 486;

interface TelephoneAction {
  name: string;
  label: string;
  state: MockTelephone['state'];
  runAction(telephone: MockTelephone): unknown;
}

const ACTIONS: TelephoneAction[] = [
  { name: 'pick-up', label: 'Pick up', state: 'ringing', runAction: (call) => call.pickUp() },
  {
    name: 'busy',
    label: 'Busy',
    state: 'ringing',
    runAction: (call) => call.rejectCall(BUSY_STATUS_CODE),
  },
  { name: 'talk', label: 'Press 1', state: 'established', runAction: (call) => call.pressKey('1') },
  { name: 'open', label: 'Press 9', state: 'established', runAction: (call) => call.pressKey('9') },
  { name: 'hang-up', label: 'Hang up', state: 'established', runAction: (call) => call.hangUp() },
];

export interface TelephoneCallStatus
  extends Pick<MockTelephone, 'callId' | 'phoneNumber' | 'state'> {
  actions: TelephoneAction[];
}

function listActions(telephone: MockTelephone): TelephoneAction[] {
  return ACTIONS.filter(({ state }) => state === telephone.state);
}

/** The real gateway, on a mock trunk whose calls ring on the dashboard and echo the visitor. */
export class StandInTelephone {
  private constructor(
    private readonly trunk: MockTrunk,
    private readonly gateway: GatewayHandle,
  ) {}

  static async start(apiUrl: string): Promise<StandInTelephone> {
    const trunk = await MockTrunk.start();
    trunk.on('call', (telephone) => {
      telephone.isEchoing = true;
    });
    const config = parseConfig({ ...trunk.environment, API_URL: apiUrl, TELEPHONE_GATEWAY_TOKEN });
    const logger = createLogger('warn');
    const gateway = await startGateway({
      config,
      adapters: {
        trunk: new SipTrunk({ ...config, logger }),
        createKioskLink: (options) => new WeriftKioskLink(options),
        logger,
      },
    });
    return new StandInTelephone(trunk, gateway);
  }

  listCalls(): TelephoneCallStatus[] {
    return this.trunk.telephones
      .filter(({ state }) => state !== 'ended')
      .map((telephone) => {
        const { callId, phoneNumber, state } = telephone;
        return { callId, phoneNumber, state, actions: listActions(telephone) };
      });
  }

  /** Returns false if the call does not offer the action in its current state. */
  applyAction(callId: string, actionName: string): boolean {
    const telephone = this.trunk.telephones.find((candidate) => candidate.callId === callId);
    const action = telephone && listActions(telephone).find(({ name }) => name === actionName);
    if (!telephone || !action) return false;
    action.runAction(telephone);
    return true;
  }

  async stop(): Promise<void> {
    await this.gateway.stop();
    await this.trunk.close();
  }
}
