import { idSchema } from '@foyer/contracts/common';
import type { INestApplicationContext } from '@nestjs/common';
import { AuthenticatorsService } from '#identity/authenticators/authenticators.service';
import {
  CREATE_COMMUNITY_USAGE,
  parseCreateCommunityArguments,
} from '#identity/provisioning/create-community-arguments';
import { ProvisioningService } from '#identity/provisioning/provisioning.service';
import { normalizeEmail, parseIdentifier } from '#identity/users/identifier';
import { CONFIG, type Config } from '#platform/config/config';

const ADD_MANAGER_USAGE = 'Usage: add-manager <community id> <email address>';
const RESET_AUTHENTICATOR_USAGE = 'Usage: reset-authenticator <email address or phone number>';

/** Returns the text to print. */
type Command = (app: INestApplicationContext) => Promise<string>;

function parseCreateCommunity(args: string[]): Command {
  const { details, managerEmail } = parseCreateCommunityArguments(args);
  return async (app) => {
    const community = await app.get(ProvisioningService).provisionCommunity(details, managerEmail);
    return `Created ${community.name} (${community.id}).\n${managerEmail} can now sign in as its manager.`;
  };
}

function parseAddManager([, idInput, emailInput = '', ...extraArguments]: string[]): Command {
  const communityId = idSchema.safeParse(idInput).data;
  const email = normalizeEmail(emailInput);
  if (!communityId || !email || extraArguments.length > 0) throw new Error(ADD_MANAGER_USAGE);
  return async (app) => {
    const community = await app.get(ProvisioningService).addManager(communityId, email);
    return `${email} can now sign in as a manager of ${community.name}.`;
  };
}

function parseResetAuthenticator([, input, ...extraArguments]: string[]): Command {
  if (!input || extraArguments.length > 0) throw new Error(RESET_AUTHENTICATOR_USAGE);
  return async (app) => {
    const identifier = parseIdentifier(input, app.get<Config>(CONFIG).DEFAULT_PHONE_COUNTRY);
    if (!identifier) throw new Error(`"${input}" is not an email address or a phone number`);
    await app.get(AuthenticatorsService).resetAuthenticator(identifier);
    return `Removed the authenticator of ${identifier.value}, and signed out all of their devices.`;
  };
}

/** Throws for invalid arguments before anything connects to the database. */
export function parseCommand(args: string[]): Command {
  if (args[0] === 'add-manager') return parseAddManager(args);
  if (args[0] === 'reset-authenticator') return parseResetAuthenticator(args);
  if (args[0] === 'create-community') return parseCreateCommunity(args);
  throw new Error(`${CREATE_COMMUNITY_USAGE}\n${ADD_MANAGER_USAGE}\n${RESET_AUTHENTICATOR_USAGE}`);
}
