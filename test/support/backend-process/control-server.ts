import { readdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import type { BackendState } from './backend-state';

const COMMANDS_DIRECTORY = new URL('./commands/', import.meta.url);

type Command = (state: BackendState, ...args: unknown[]) => unknown;

/** Every function that a file in commands/ exports is a command of that name. */
async function loadCommands(): Promise<Map<string, Command>> {
  const commands = new Map<string, Command>();
  for (const fileName of await readdir(COMMANDS_DIRECTORY)) {
    const module = await import(new URL(fileName, COMMANDS_DIRECTORY).href);
    for (const [name, command] of Object.entries<Command>(module)) {
      if (commands.has(name)) throw new Error(`${fileName} redefines the command ${name}`);
      commands.set(name, command);
    }
  }
  return commands;
}

/** Answers a JSON body `{ name, args }` with `{ result }` or `{ error }`. */
export async function createControlServer(state: BackendState): Promise<Server> {
  const commands = await loadCommands();
  return createServer(async (request, response) => {
    response.setHeader('content-type', 'application/json');
    try {
      const { name, args } = (await json(request)) as { name: string; args: unknown[] };
      const command = commands.get(name);
      if (!command) throw new Error(`No file in commands/ exports ${name}`);
      response.end(JSON.stringify({ result: await command(state, ...args) }));
    } catch (error) {
      response.writeHead(500).end(JSON.stringify({ error: inspect(error) }));
    }
  });
}
