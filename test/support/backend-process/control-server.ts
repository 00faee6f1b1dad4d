import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import type { BackendState } from './backend-state';
import * as apiCommands from './commands/api';
import * as bleCommands from './commands/ble';
import * as communityCommands from './commands/communities';
import * as controllerCommands from './commands/door-controllers';

type Command = (state: BackendState, ...args: unknown[]) => unknown;

/** Every function that a file in commands/ exports is a command of that name. */
const commands = new Map(
  Object.entries({ ...apiCommands, ...bleCommands, ...communityCommands, ...controllerCommands }),
) as Map<string, Command>;

/** Answers a JSON body `{ name, args }` with `{ result }` or `{ error }`. */
export function createControlServer(state: BackendState): Server {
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
