import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { isTlsRequired, SmtpMailer } from '#platform/adapters/mailer';
import { SenderUnavailableError } from '#platform/adapters/sender-unavailable-error';
import { WebhookSmsGateway } from '#platform/adapters/sms-gateway';

const MESSAGE = { to: 'ana@example.com', subject: 'Hi', text: 'Hello' };
const TEXT = { to: '+14155550134', text: 'Hello' };

const isSenderUnavailable = (error) => error instanceof SenderUnavailableError;

async function listenOnLoopback(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${listener.address().port}`;
}

async function startWebhook(statusCode, options = {}) {
  const bodies = [];
  const headers = [];
  const address = await listenOnLoopback(
    createServer(async (request, response) => {
      headers.push(request.headers);
      bodies.push(await json(request));
      response.writeHead(statusCode).end();
    }),
  );
  return {
    gateway: new WebhookSmsGateway({ url: `http://${address}`, ...options }),
    bodies,
    headers,
  };
}

async function startMailServer(handlers = {}) {
  const mails = [];
  const onData = async (stream, session, callback) => {
    mails.push({ ...(await simpleParser(stream)), connectionId: session.id });
    callback();
  };
  const address = await listenOnLoopback(
    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData,
      ...handlers,
    }),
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

it.each([
  ['smtp://user:password@mail.example:587', true],
  ['smtp://mail.example?requireTLS=false', false],
  ['smtp://localhost', false],
  ['smtp://localhost?requireTLS=true', true],
])('%s requires TLS: %s', (url, isRequired) => {
  expect(isTlsRequired(new URL(url))).toBe(isRequired);
});

it('sends consecutive messages over one connection', async () => {
  const { mailer, mails } = await startMailServer();

  await mailer.sendMail(MESSAGE);
  await mailer.sendMail(MESSAGE);

  expect(mails[1].connectionId).toBe(mails[0].connectionId);
});

it.each([
  ['onConnect', 421, '4.7.0 Try again later', true],
  ['onMailFrom', 454, '4.7.0 Throttled', true],
  ['onRcptTo', 454, 'Throttled', true],
  ['onRcptTo', 550, '5.4.5 Daily sending quota exceeded', true],
  ['onRcptTo', 450, '4.1.2 Domain not found', false],
  ['onRcptTo', 550, '5.1.1 No such user', false],
  ['onRcptTo', 550, 'No such user', false],
])(
  'an SMTP error at %s of %i %s means an unavailable sender: %s',
  async (step, responseCode, text, expected) => {
    const { mailer } = await startMailServer({
      [step]: (...parameters) =>
        parameters.at(-1)(Object.assign(new Error(text), { responseCode })),
    });

    expect(await mailer.sendMail(MESSAGE).catch(isSenderUnavailable)).toBe(expected);
  },
);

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

it('sends the webhook its Authorization header and the sender', async () => {
  const options = { authorization: 'Bearer webhook-token', from: '+14155550100' };
  const { gateway, bodies, headers } = await startWebhook(200, options);

  await gateway.sendSms(TEXT);

  expect({ authorization: headers[0].authorization, from: bodies[0].from }).toEqual(options);
});

it.each([
  [400, false],
  [429, true],
  [503, true],
])('webhook status %i means an unavailable sender: %s', async (statusCode, expected) => {
  const { gateway } = await startWebhook(statusCode);

  expect(await gateway.sendSms(TEXT).catch(isSenderUnavailable)).toBe(expected);
});

it('keeps the webhook’s URL out of the error of a failed request', async () => {
  const address = await listenOnLoopback(createServer());
  const gateway = new WebhookSmsGateway({ url: `http://foyer:hunter2@${address}` });

  await expect(gateway.sendSms(TEXT)).rejects.toThrow(
    /^The request to SMS_WEBHOOK_URL failed with TypeError$/,
  );
});
