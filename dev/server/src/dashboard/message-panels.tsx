import type { ReactElement } from 'react';
import type { LoggedMessage } from '../message-log';
import { formatTime, Panel, Row } from './panel';

const MAX_CODE_COUNT = 4;

interface MessagesProps {
  messages: LoggedMessage[];
}

export function SignInCodesPanel({ messages }: MessagesProps): ReactElement {
  const latestMessages = messages.filter((message) => message.signInCode).slice(0, MAX_CODE_COUNT);
  return (
    <Panel
      id="sign-in-codes"
      title="Sign-in codes"
      emptyText="No codes yet. Enter a test login in the phone preview, and its code appears here."
    >
      {latestMessages.map(({ id, to, channel, sentAt, signInCode }) => (
        <Row key={id} title={to} detail={`${channel} at ${formatTime(sentAt)}`}>
          <code className="sign-in-code">{signInCode}</code>
        </Row>
      ))}
    </Panel>
  );
}

export function OtherMessagesPanel({ messages }: MessagesProps): ReactElement {
  const otherMessages = messages.filter((message) => !message.signInCode);
  return (
    <Panel
      id="other-messages"
      title="Other messages"
      emptyText="No messages yet. Mail and texts arrive here and never leave this machine."
    >
      {otherMessages.map(({ id, to, channel, sentAt, subject, text }) => (
        <li key={id}>
          <details>
            <summary>
              <strong>{subject ?? channel}</strong>
              <span className="detail">{`${channel} to ${to} at ${formatTime(sentAt)}`}</span>
            </summary>
            <p className="message-text">{text}</p>
          </details>
        </li>
      ))}
    </Panel>
  );
}
