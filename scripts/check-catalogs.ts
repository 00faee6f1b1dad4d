// Fails when a translation is missing, fuzzy, malformed or ambiguous. Run it from the repository root.
import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { type CatalogEntry, readCatalogEntries } from './catalog-entries';

function listArgumentNames(tokens: CompiledMessage): string[] {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, , format] = token;
    const branches = Object.values(format ?? {}).filter(Array.isArray);
    return [`{${name}}`, ...branches.flatMap(listArgumentNames)];
  });
}

function formatPlaceholders(text: string): string {
  const tags = text.match(/<\/?\w+\/?>/g) ?? [];
  return [...new Set([...listArgumentNames(compileMessageOrThrow(text)), ...tags])].sort().join();
}

/** An app merges its own catalogs with that of the packages. */
function areMerged(firstPath: string, secondPath: string): boolean {
  const [firstGroup, firstWorkspace] = firstPath.split('/');
  const [secondGroup, secondWorkspace] = secondPath.split('/');
  return firstWorkspace === secondWorkspace || [firstGroup, secondGroup].includes('packages');
}

function findProblem(entry: CatalogEntry, entries: CatalogEntry[]): string | undefined {
  const { catalogPath, locale, id, sourceText, translation } = entry;
  if (!translation) return 'has no translation';
  if (entry.isFuzzy) return `is fuzzy. Translate "${sourceText}" and remove the flag`;
  try {
    const expected = formatPlaceholders(sourceText);
    const actual = formatPlaceholders(translation);
    if (actual !== expected) return `must have the placeholders [${expected}], got [${actual}]`;
  } catch (error) {
    return `is not valid ICU MessageFormat: ${error}`;
  }
  const conflict = entries.find(
    (other) =>
      other.id === id &&
      other.locale === locale &&
      ![translation, ''].includes(other.translation) &&
      areMerged(catalogPath, other.catalogPath),
  );
  return (
    conflict &&
    `is "${translation}", but "${conflict.translation}" in ${conflict.catalogPath}. Use one translation, or give one message a code`
  );
}

const entries = await readCatalogEntries();
for (const entry of entries) {
  const problem = findProblem(entry, entries);
  if (!problem) continue;
  console.error(`error: ${entry.catalogPath}: "${entry.id}" ${problem}`);
  process.exitCode = 1;
}
