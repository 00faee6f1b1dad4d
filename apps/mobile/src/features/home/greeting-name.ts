/** A title such as "Mrs", or any abbreviation such as "Dr." and "J.". */
const NAME_PREFIX_PATTERN = /^(dr|dra|mr|mrs|ms|mx|miss|prof|rev|sir|sr|sra|.*\.)$/i;

/** The given name. A name without one, such as "Dr. Chen", is returned whole. */
export function getGreetingName(displayName: string): string {
  const wordsBeforeSurname = displayName.split(/\s+/).slice(0, -1);
  return wordsBeforeSurname.find((word) => !NAME_PREFIX_PATTERN.test(word)) ?? displayName;
}
