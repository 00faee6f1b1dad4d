'use client';

import { createApiClient } from '@foyer/api-client/client';
import { createSocketConnection } from '@foyer/api-client/socket';
import { TEST_CALL_TOKEN } from '@foyer/contracts/call-links';
import { CALL_NAMESPACE, type UserToServerCallEvents } from '@foyer/contracts/call-sockets';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { useLingui } from '@lingui/react';
import { CircleCheck, type LucideIcon, PhoneCall, PhoneOff, WifiOff } from 'lucide-react';
import { type ReactElement, useEffect, useState } from 'react';
import { parseLinkToken, useUrlFragment } from '../../components/use-url-fragment';
import { usePageLanguage } from '../languages/use-page-language';
import { PrivacyLink } from '../privacy-policies/privacy-link';
import { CallPanel } from './call-panel';
import { createLinkRequests, fetchLinkCalls } from './link-requests';
import { useActiveCalls } from './use-active-calls';

interface StatusProps {
  icon: LucideIcon;
  title: string;
  message?: string;
}

const LOADING_STATUS: StatusProps = { icon: PhoneCall, title: /* i18n */ 'Opening the call…' };
const ENDED_STATUS: StatusProps = { icon: PhoneOff, title: /* i18n */ 'This call has ended' };
const FAILED_STATUS: StatusProps = {
  icon: WifiOff,
  title: /* i18n */ 'The call didn’t load',
  message: /* i18n */ 'Check your signal. This page keeps trying.',
};
const TEST_STATUS: StatusProps = {
  icon: CircleCheck,
  title: /* i18n */ 'Call links reach you',
  message:
    /* i18n */ 'When a visitor calls, this page shows them, and you can talk and open the door.',
};

function Status({ icon: Icon, title, message }: StatusProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <div role="status" className="my-auto space-y-3 text-balance text-center">
      <Icon aria-hidden className="mx-auto size-12 text-text-muted" strokeWidth={1.75} />
      <h1 className="font-bold text-2xl tracking-tight">{i18n.t(title)}</h1>
      {message && <p className="text-text-muted">{i18n.t(message)}</p>}
    </div>
  );
}

function LinkedCall({ token }: { token: string }): ReactElement {
  const [isRejected, setRejected] = useState(false);
  const [api] = useState(() => createApiClient({ origin: '', token }));
  const [{ socket, connect, disconnect }] = useState(() =>
    createSocketConnection<ServerToUserEvents, UserToServerCallEvents>({
      origin: '',
      namespace: CALL_NAMESPACE,
      token,
      onUnauthenticated: () => setRejected(true),
    }),
  );
  const { calls, hasFailed, removeCall } = useActiveCalls(socket, () => fetchLinkCalls(api));
  const call = calls?.[0];
  const hasEnded = isRejected || calls?.length === 0;

  useEffect(() => {
    if (hasEnded) return;
    connect();
    return disconnect;
  }, [hasEnded, connect, disconnect]);

  if (hasEnded) return <Status {...ENDED_STATUS} />;
  if (!call) return <Status {...(hasFailed ? FAILED_STATUS : LOADING_STATUS)} />;
  const requests = createLinkRequests(api, () => removeCall(call.visit.id));
  return (
    <>
      <CallPanel call={call} socket={socket} requests={requests} headingTag="h1" />
      <PrivacyLink communityId={call.visit.communityId} />
    </>
  );
}

export function CallLoader(): ReactElement {
  usePageLanguage({ page: 'call', title: /* i18n */ 'A visitor is calling' });
  const fragment = useUrlFragment();
  if (fragment === undefined) return <Status {...LOADING_STATUS} />;
  const token = parseLinkToken(fragment);
  if (!token) return <Status {...ENDED_STATUS} />;
  if (token === TEST_CALL_TOKEN) return <Status {...TEST_STATUS} />;
  return <LinkedCall key={token} token={token} />;
}
