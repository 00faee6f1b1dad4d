import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { connect, type Socket } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createTone } from '@foyer/telephone-gateway/test/tones';
import { writeWaveFile } from '@foyer/telephone-gateway/test/wave-files';
import { expect } from '@playwright/test';
import { RESIDENT_NUMBER } from '../web/support/telephone';

export const RESIDENT_TONE_HZ = 1000;

/** baresip listens for TLS on the port after its TCP port. */
const SIP_PORT_BY_TRANSPORT = { tcp: 5060, tls: 5061 };
const CONTROL_PORT = 4444;
const MODULES = ['g711', 'aufile', 'aubridge', 'sndfile', 'srtp', 'account', 'menu', 'ctrl_tcp'];
/** baresip hangs up at the end of its audio source. */
const TONE_SAMPLE_COUNT = 120 * 8000;
const RECORDING_TAIL_BYTE_LENGTH = 1600;

interface BaresipOptions {
  transport: 'tcp' | 'tls';
  codec: 'PCMU' | 'PCMA';
}

async function writeConfiguration(directory: string, options: BaresipOptions): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeWaveFile(
    join(directory, 'tone.wav'),
    createTone([RESIDENT_TONE_HZ], TONE_SAMPLE_COUNT),
  );
  const certificateArgs = [
    ['req', '-x509', '-newkey', 'rsa:2048', '-noenc', '-keyout', '-', '-subj', '/CN=baresip'],
    ['-addext', 'subjectAltName=IP:127.0.0.1'],
  ].flat();
  const keyAndCertificate = execFileSync('openssl', certificateArgs, { stdio: 'pipe' });
  await writeFile(join(directory, 'certificate.pem'), keyAndCertificate);

  const accountParameters = ['regint=0', `audio_codecs=${options.codec}`];
  if (options.transport === 'tls') accountParameters.push('mediaenc=srtp-mand');
  const account = `<sip:${RESIDENT_NUMBER}@127.0.0.1>;${accountParameters.join(';')}\n`;
  await writeFile(join(directory, 'accounts'), account);

  const settings = [
    'net_interface 127.0.0.1',
    'dns_server 127.0.0.1:53',
    `sip_listen 127.0.0.1:${SIP_PORT_BY_TRANSPORT.tcp}`,
    'sip_certificate certificate.pem',
    `ctrl_tcp_listen 127.0.0.1:${CONTROL_PORT}`,
    'audio_source aufile,tone.wav',
    'audio_player aubridge,nil',
    'audio_alert aubridge,nil',
    'snd_path .',
    'module_path /usr/lib/baresip/modules',
    ...MODULES.map((name) => `module ${name}.so`),
  ];
  await writeFile(join(directory, 'config'), `${settings.join('\n')}\n`);
}

/** The baresip softphone, as both the trunk and the resident's telephone. It plays a steady tone. */
export class Baresip {
  output = '';
  private events = '';
  private controlSocket: Socket | undefined;
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown>;

  private constructor(
    private readonly directory: string,
    private readonly options: BaresipOptions,
  ) {
    this.child = spawn('baresip', ['-f', '.'], { cwd: directory });
    this.exit = once(this.child, 'close');
    this.child.stdout?.on('data', (text) => {
      this.output += text;
    });
  }

  static async start(directory: string, options: BaresipOptions): Promise<Baresip> {
    const interfaceNames = Object.keys(networkInterfaces());
    if (interfaceNames.some((name) => name !== 'lo')) {
      throw new Error(`baresip must run under run-isolated.sh; found interfaces ${interfaceNames}`);
    }
    await writeConfiguration(directory, options);
    const baresip = new Baresip(directory, options);
    await expect.poll(() => baresip.output).toContain('baresip is ready');
    baresip.controlSocket = connect(CONTROL_PORT, '127.0.0.1').on('data', (text) => {
      baresip.events += text;
    });
    await once(baresip.controlSocket, 'connect');
    return baresip;
  }

  /** The gateway's variables for this trunk. */
  get environment(): Record<string, string> {
    const { transport } = this.options;
    return {
      SIP_URL: `${transport}://127.0.0.1:${SIP_PORT_BY_TRANSPORT[transport]}`,
      SIP_CALLER_ID: '+14155550100',
      MEDIA_ADDRESS: '127.0.0.1',
      MEDIA_PORTS: '62000-62019',
      NODE_EXTRA_CA_CERTS: join(this.directory, 'certificate.pem'),
    };
  }

  /** Commands are JSON in a netstring. */
  sendCommand(command: 'accept' | 'hangup' | 'sndcode', params = ''): void {
    const json = JSON.stringify({ command, params });
    this.controlSocket?.write(`${json.length}:${json},`);
  }

  async waitForEvent(type: 'CALL_INCOMING' | 'CALL_RTPESTAB' | 'CALL_CLOSED'): Promise<void> {
    await expect.poll(() => this.events).toContain(`"type":"${type}"`);
  }

  /** The last tenth of a second that baresip has decoded. */
  async readReceivedSamples(): Promise<Int16Array> {
    const fileName = (await readdir(this.directory)).find((name) => name.endsWith('-dec.wav'));
    if (!fileName) return new Int16Array();
    const bytes = await readFile(join(this.directory, fileName));
    return new Int16Array(Uint8Array.from(bytes.subarray(-RECORDING_TAIL_BYTE_LENGTH)).buffer);
  }

  async stop(): Promise<void> {
    this.controlSocket?.destroy();
    this.child.kill('SIGKILL');
    await this.exit;
  }
}
