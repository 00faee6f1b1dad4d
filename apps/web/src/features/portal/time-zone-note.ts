/** "Times are in the Los Angeles time zone." */
export function formatTimeZoneNote(timeZone: string): string {
  // Etc/GMT+8 is UTC-8, so it would mislead without its prefix.
  const location = timeZone.startsWith('Etc/') ? timeZone : timeZone.replace(/.*\//, '');
  return `Times are in the ${location.replaceAll('_', ' ')} time zone.`;
}
