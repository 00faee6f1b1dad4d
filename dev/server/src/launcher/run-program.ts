import { execa } from 'execa';

const FORCE_KILL_DELAY_MS = 8000;
const PREFIX_WIDTH = 10;

export interface Program {
  name: string;
  directory: string;
  command: string;
  arguments: string[];
  environment?: Record<string, string>;
}

/** Prints the program's output under its name. Resolves with a description of how it ended. */
export async function runProgram(program: Program, cancelSignal: AbortSignal): Promise<string> {
  const subprocess = execa(program.command, program.arguments, {
    cwd: program.directory,
    env: program.environment,
    preferLocal: true,
    all: true,
    buffer: false,
    reject: false,
    cancelSignal,
    forceKillAfterDelay: FORCE_KILL_DELAY_MS,
  });
  const prefix = `[${program.name}]`.padEnd(PREFIX_WIDTH);
  for await (const line of subprocess.iterable({ from: 'all' })) {
    if (line.trim()) console.log(prefix + line);
  }
  const { exitCode, signal, code } = await subprocess;
  return `Program "${program.name}" ended with ${signal ?? code ?? `exit code ${exitCode}`}`;
}
