import { TIME_ZONE_TABLE } from './generated/time-zones';

/** Names that ICU defines and IANA does not. Callers send them, and a community may store one. */
const IANA_NAMES_BY_ICU_NAME = new Map([
  ['act', 'Australia/Darwin'],
  ['aet', 'Australia/Sydney'],
  ['agt', 'America/Argentina/Buenos_Aires'],
  ['art', 'Africa/Cairo'],
  ['ast', 'America/Anchorage'],
  ['bet', 'America/Sao_Paulo'],
  ['bst', 'Asia/Dhaka'],
  ['cat', 'Africa/Maputo'],
  ['cnt', 'America/St_Johns'],
  ['cst', 'America/Chicago'],
  ['ctt', 'Asia/Shanghai'],
  ['eat', 'Africa/Nairobi'],
  ['ect', 'Europe/Paris'],
  ['iet', 'America/Indiana/Indianapolis'],
  ['ist', 'Asia/Kolkata'],
  ['jst', 'Asia/Tokyo'],
  ['mit', 'Pacific/Apia'],
  ['net', 'Asia/Yerevan'],
  ['nst', 'Pacific/Auckland'],
  ['plt', 'Asia/Karachi'],
  ['pnt', 'America/Phoenix'],
  ['prt', 'America/Puerto_Rico'],
  ['pst', 'America/Los_Angeles'],
  ['sst', 'Pacific/Guadalcanal'],
  ['vst', 'Asia/Ho_Chi_Minh'],
  ['canada/east-saskatchewan', 'America/Regina'],
  ['us/pacific-new', 'America/Los_Angeles'],
  ['systemv/ast4', 'America/Puerto_Rico'],
  ['systemv/ast4adt', 'America/Halifax'],
  ['systemv/cst6', 'America/Regina'],
  ['systemv/cst6cdt', 'America/Chicago'],
  ['systemv/est5', 'America/Panama'],
  ['systemv/est5edt', 'America/New_York'],
  ['systemv/hst10', 'Pacific/Honolulu'],
  ['systemv/mst7', 'America/Phoenix'],
  ['systemv/mst7mdt', 'America/Denver'],
  ['systemv/pst8', 'Pacific/Pitcairn'],
  ['systemv/pst8pdt', 'America/Los_Angeles'],
  ['systemv/yst9', 'Pacific/Gambier'],
  ['systemv/yst9ydt', 'America/Anchorage'],
]);

/** The current name of each zone, without aliases. */
export function listTimeZoneNames(): string[] {
  return TIME_ZONE_TABLE.flatMap(({ names }) => names);
}

/** Returns the IANA spelling of `input`, which may be an alias and in any case. */
export function findTimeZoneName(input: string): string | undefined {
  const lowerCaseInput = input.toLowerCase();
  const ianaNames = TIME_ZONE_TABLE.flatMap(({ names, aliases }) => [...names, ...aliases]);
  return (
    ianaNames.find((name) => name.toLowerCase() === lowerCaseInput) ??
    IANA_NAMES_BY_ICU_NAME.get(lowerCaseInput)
  );
}
