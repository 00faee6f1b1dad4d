/** "Times are in Pacific Time." */
export function formatTimeZoneNote(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return `Times are in ${parts.find(({ type }) => type === 'timeZoneName')?.value}.`;
}
