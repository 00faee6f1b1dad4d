import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../seed/test-logins';
import type { TelephoneCallStatus } from '../telephone/stand-in-telephone';
import { Panel, Row } from './panel';

export function TelephonePanel({ calls }: { calls: TelephoneCallStatus[] }): ReactElement {
  return (
    <Panel
      id="telephone"
      title="Telephone"
      emptyText={`No calls. Call ${TEST_LOGINS.priya.unitName} from the kiosk while its resident’s app is closed, and it rings here.`}
    >
      {calls.map(({ callId, phoneNumber, state, actions }) => (
        <Row
          key={callId}
          title={phoneNumber}
          detail={state === 'ringing' ? 'Ringing' : '1 talks, 9 opens the door'}
        >
          <form method="post" className="actions">
            {actions.map(({ name, label }) => (
              <button
                key={name}
                type="submit"
                className="button"
                formAction={`/telephone-calls/${callId}/${name}`}
              >
                {label}
              </button>
            ))}
          </form>
        </Row>
      ))}
    </Panel>
  );
}
