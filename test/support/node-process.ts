import { type ChildProcessWithoutNullStreams, type SpawnOptions, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

/** A Node child process with recorded output. It is terminated when this process exits. */
export class NodeProcess {
  /** stdout and stderr, interleaved. */
  output = '';
  /** Resolves with null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  readonly child: ChildProcessWithoutNullStreams;
  private hasExited = false;
  private readonly emitter = new EventEmitter();

  constructor(args: string[], options: Pick<SpawnOptions, 'cwd' | 'env'>) {
    this.child = spawn(process.execPath, args, options);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        this.output += text;
        this.emitter.emit('change');
      });
    }

    const terminateChild = (): boolean => this.child.kill();
    process.once('exit', terminateChild);
    this.exitCode = once(this.child, 'close').then(([exitCode]) => {
      process.off('exit', terminateChild);
      this.hasExited = true;
      this.emitter.emit('change');
      return exitCode;
    });
  }

  /** Resolves with the first match in the output. Rejects if the process exits without one. */
  async waitForOutput(pattern: RegExp): Promise<string> {
    while (true) {
      const match = this.output.match(pattern);
      if (match) return match[0];
      if (this.hasExited) {
        const command = this.child.spawnargs.join(' ');
        throw new Error(`${command} exited before printing ${pattern}:\n${this.output}`);
      }
      await once(this.emitter, 'change');
    }
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
