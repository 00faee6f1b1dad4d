import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '#platform/adapters/mailer';
import { WebhookSmsGateway } from '#platform/adapters/sms-gateway';

const MESSAGE = { to: 'ana@example.com', subject: 'Hi', text: 'Hello' };

async function listenOnLoopback(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${listener.address().port}`;
}

async function startWebhook(statusCode) {
  const bodies = [];
  const address = await listenOnLoopback(
    createServer(async (request, response) => {
      bodies.push(await json(request));
      response.writeHead(statusCode).end();
    }),
  );
  return { gateway: new WebhookSmsGateway(`http://${address}`), bodies };
}

async function startMailServer() {
  const mails = [];
  const onData = async (stream, session, callback) => {
    mails.push({ ...(await simpleParser(stream)), connectionId: session.id });
    callback();
  };
  const address = await listenOnLoopback(
    new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true, onData }),
  );
  return { mailer: new SmtpMailer(`smtp://${address}`, 'foyer@example.com'), mails };
}

it('delivers mail over SMTP', async () => {
  const { mailer, mails } = await startMailServer();

  await mailer.sendMail(MESSAGE);

  expect(mails).toMatchObject([
    { from: { text: 'foyer@example.com' }, to: { text: 'ana@example.com' }, subject: 'Hi' },
  ]);
});

it('sends consecutive messages over one connection', async () => {
  const { mailer, mails } = await startMailServer();

  await mailer.sendMail(MESSAGE);
  await mailer.sendMail(MESSAGE);

  expect(mails[1].connectionId).toBe(mails[0].connectionId);
});

it('posts a text message to the webhook as JSON', async () => {
  const { gateway, bodies } = await startWebhook(200);

  await gateway.sendSms({ to: '+14155550134', text: 'Hello' });

  expect(bodies).toEqual([{ to: '+14155550134', text: 'Hello' }]);
});

it('fails when the webhook refuses', async () => {
  const { gateway } = await startWebhook(500);

  await expect(gateway.sendSms({ to: '+14155550134', text: 'Hello' })).rejects.toThrow(
    'status 500',
  );
});
