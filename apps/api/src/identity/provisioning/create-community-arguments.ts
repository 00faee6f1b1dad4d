import { parseArgs } from 'node:util';
import { type CommunityDetails, communityDetailsSchema } from '@foyer/contracts/communities';
import * as z from 'zod';
import { normalizeEmail } from '../users/identifier';

export const CREATE_COMMUNITY_USAGE = `Usage: create-community --name <text> --address <text> --lat <degrees> --lng <degrees>
                        --timezone <IANA name> --manager-email <address>`;

const numberArgumentSchema = z.string().trim().min(1).transform(Number);

const argumentsSchema = z.strictObject({
  ...communityDetailsSchema.shape,
  lat: numberArgumentSchema.pipe(communityDetailsSchema.shape.lat),
  lng: numberArgumentSchema.pipe(communityDetailsSchema.shape.lng),
  'manager-email': z
    .string()
    .transform(normalizeEmail)
    .pipe(z.string('Enter a valid email address')),
});

export function parseCreateCommunityArguments(args: string[]): {
  details: CommunityDetails;
  managerEmail: string;
} {
  const optionNames = Object.keys(argumentsSchema.shape);
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  // Strict parsing would take a negative coordinate for an option. The schema refuses unknown options.
  const { values, positionals } = parseArgs({ args, options, strict: false });
  if (positionals.join(' ') !== 'create-community') throw new Error(CREATE_COMMUNITY_USAGE);

  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({ path: [name], message }) => {
      if (typeof name !== 'string') return message;
      return name in values ? `--${name}: ${message}` : `--${name} is required`;
    });
    throw new Error([...problems, CREATE_COMMUNITY_USAGE].join('\n'));
  }
  const { 'manager-email': managerEmail, ...details } = result.data;
  return { details, managerEmail };
}
