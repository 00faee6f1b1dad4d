// Fails when the phone app's export exceeds its size limit or holds an unexpected font. Run it from
// the repository root, after the export.
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { basename, extname, join } from 'node:path';

const EXPORT_DIRECTORY = 'apps/mobile/dist';
const MAX_BYTECODE_BYTE_COUNT = 7_100_000;

const EXPECTED_FONT_PATHS = [
  '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  '@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function reportProblem(platform: string, problem: string): void {
  console.error(`error: the ${platform} export ${problem}`);
  process.exitCode = 1;
}

function checkBytecodeSize(platform: string, { bundle }: PlatformMetadata): void {
  if (extname(bundle) !== '.hbc') {
    console.log(`${platform}: exported with --no-bytecode, so its size was not checked`);
    return;
  }
  const byteCount = statSync(join(EXPORT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    reportProblem(platform, `must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes, got ${byteCount}`);
  }
}

/** Expo names an exported asset by the MD5 hash of its content. */
function getAssetName(modulePath: string): string {
  return createHash('md5')
    .update(readFileSync(join('node_modules', modulePath)))
    .digest('hex');
}

function checkFonts(platform: string, { assets }: PlatformMetadata): void {
  const expectedNames = EXPECTED_FONT_PATHS.map(getAssetName);
  const exportedNames = assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map(({ path }) => basename(path));

  console.log(`${platform}: checked ${exportedNames.length} fonts`);
  for (const name of exportedNames) {
    if (!expectedNames.includes(name)) {
      reportProblem(platform, `holds the font assets/${name}, which is not in EXPECTED_FONT_PATHS`);
    }
  }
  for (const path of EXPECTED_FONT_PATHS) {
    if (!exportedNames.includes(getAssetName(path))) reportProblem(platform, `lacks ${path}`);
  }
}

const { fileMetadata }: { fileMetadata: Record<'android' | 'ios', PlatformMetadata> } = JSON.parse(
  readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const platform of ['android', 'ios'] as const) {
  checkBytecodeSize(platform, fileMetadata[platform]);
  checkFonts(platform, fileMetadata[platform]);
}
