// Fails when a production bundle holds development or test code. Run it from the repository root,
// after the builds and the export.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORIES = [
  'apps/api/dist',
  'apps/door-controller/dist',
  'apps/mobile/dist/_expo/static/js/android',
  'apps/mobile/dist/_expo/static/js/ios',
  'apps/telephone-gateway/dist',
  'apps/web/.next/server',
  'apps/web/.next/static',
];

const THIRD_PARTY_SOURCE = /node_modules\/(?!@foyer\/)/;
const APP_SOURCE = /(^|\/)src\//;
const FORBIDDEN_SOURCE = /(^|\/)(bench|dev|test|@foyer\/dev-[\w-]+)\/|\.test\./;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listMapSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listMapSources(map))];
}

function listOwnSources(bundleDirectory: string): string[] {
  const sources = readdirSync(bundleDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .map((path): SourceMap => JSON.parse(readFileSync(join(bundleDirectory, path), 'utf8')))
    .flatMap(listMapSources)
    // The checkout itself may be inside a directory named dev or test.
    .map((source) => source.replace(`${process.cwd()}/`, ''))
    .filter((source) => !THIRD_PARTY_SOURCE.test(source));
  return [...new Set(sources)];
}

function checkBundle(bundleDirectory: string): void {
  const sources = listOwnSources(bundleDirectory);
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.some((source) => APP_SOURCE.test(source))) {
    problems.push('has no source map that lists its sources');
  }

  console.log(`${bundleDirectory}: checked ${sources.length} sources`);
  for (const problem of problems) {
    console.error(`error: ${bundleDirectory} ${problem}`);
    process.exitCode = 1;
  }
}

for (const bundleDirectory of BUNDLE_DIRECTORIES) checkBundle(bundleDirectory);
