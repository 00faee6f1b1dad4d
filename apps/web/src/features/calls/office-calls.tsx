import { useApiClient } from '@foyer/api-client/context';
import {
  fetchUserCalls,
  useAnswerCall,
  useHangUpCall,
  useSendReply,
  useUnlockKioskDoor,
} from '@foyer/api-client/visits';
import type { IncomingCall } from '@foyer/contracts/visits';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { PressGuard } from '@foyer/web-ui/press-guard';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCallTones } from '../visits/use-call-tones';
import { CallPanel, type CallRequests } from './call-panel';
import { type CallSocket, useActiveCalls } from './use-active-calls';

function Ringtone(): null {
  useCallTones('calling');
  return null;
}

interface OfficeCallProps {
  call: IncomingCall;
  waitingCall: IncomingCall | undefined;
  socket: CallSocket;
  onHangUp: () => void;
}

function OfficeCall({ onHangUp, ...panelProps }: OfficeCallProps): ReactElement {
  const { communityId, id: visitId, callState } = panelProps.call.visit;
  const visitPath = { communityId, visitId };
  const answerCall = useAnswerCall(visitPath);
  const hangUpCall = useHangUpCall();
  const sendReply = useSendReply(visitPath);
  const unlockDoor = useUnlockKioskDoor(visitPath);
  const requests: CallRequests = {
    answerCall: answerCall.mutateAsync,
    sendReply: sendReply.mutateAsync,
    sendUnlock: async (onLateOpening) =>
      (await unlockDoor.mutateAsync({ requestId: createUuid(), onLateOpening })).openDurationMs,
    hangUpCall: () => {
      hangUpCall.mutate(visitPath);
      onHangUp();
    },
  };

  return (
    <>
      {callState === 'ringing' && <Ringtone />}
      <CallPanel {...panelProps} requests={requests} headingTag="h2" />
    </>
  );
}

/** Shows a call to the office above the portal, which stays usable during the call. */
export function OfficeCalls({ socket }: { socket: CallSocket }): ReactElement {
  const api = useApiClient();

  /** Oldest first. An unattended page confirms no ring, so its user also gets the link. */
  async function fetchOfficeCalls(): Promise<IncomingCall[]> {
    const { activeCalls } = await fetchUserCalls(api);
    const officeCalls = activeCalls.filter(({ kind }) => kind === 'office').reverse();
    for (const { visit } of officeCalls) {
      const isAttended = visit.callState === 'ringing' && document.hasFocus();
      if (isAttended) socket.emit('call:ringing', { visitId: visit.id });
    }
    return officeCalls;
  }

  const { calls: [call, waitingCall] = [], removeCall } = useActiveCalls(socket, fetchOfficeCalls);

  return (
    <section
      aria-label="Call to the office"
      // An open dialog hides everything else from screen readers, except live regions.
      aria-live="polite"
      data-theme="dark"
      // That dialog would also take a press here for a press on its backdrop, and close.
      onPointerDown={(event) => event.nativeEvent.stopImmediatePropagation()}
      className={mergeClassNames(
        'pointer-events-auto fixed right-0 bottom-0 z-50 flex size-full flex-col gap-3 overflow-y-auto bg-background p-4 text-text shadow-card sm:right-5 sm:bottom-5 sm:h-[36rem] sm:max-h-[92dvh] sm:w-[24rem] sm:rounded-card sm:border print:hidden',
        // After a call, it stays transparent while PressGuard is active, and absorbs a late Hang up.
        !call && 'not-has-data-guarded:hidden opacity-0',
      )}
    >
      <PressGuard contentKey={call?.visit.id}>
        {call && (
          <OfficeCall
            key={call.visit.id}
            call={call}
            waitingCall={waitingCall}
            socket={socket}
            onHangUp={() => removeCall(call.visit.id)}
          />
        )}
      </PressGuard>
    </section>
  );
}
