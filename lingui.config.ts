import { defineConfig } from '@lingui/cli';
import { extractor as babelExtractor } from '@lingui/cli/api';
import type { ExtractedMessage, ExtractorType } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { LOCALES, SOURCE_LOCALE } from './packages/contracts/src/locales';

const PHONE_ACCESS_SOURCES = [
  'activity',
  'ble',
  'directions',
  'doors',
  'home',
  'household-requests',
  'keys',
  'kiosks',
  'pins',
  'ringing',
  'shortcuts',
  'visits',
].map((feature) => `apps/mobile/src/features/${feature}/**`);

/** Skips the files without a message, and shows translators the English of a coded message. */
const extractor: ExtractorType = {
  match: babelExtractor.match,
  async extract(filename, code, onMessageExtracted, context) {
    if (!/i18n|<Trans\b/.test(code)) return;
    const messages = new Map<string, ExtractedMessage>();
    await babelExtractor.extract(
      filename,
      code,
      // Without line numbers, a repeated message would list its file twice.
      (message) => messages.set(`${message.id} ${message.message}`, message),
      context,
    );
    for (const message of messages.values()) {
      onMessageExtracted({ ...message, comment: message.comment ?? message.message });
    }
  },
};

export default defineConfig({
  locales: [...LOCALES],
  sourceLocale: SOURCE_LOCALE,
  format: formatter({ explicitIdAsDefault: true, lineNumbers: false }),
  orderBy: 'messageId',
  extractors: [extractor],
  extractorParserOptions: { tsExperimentalDecorators: true },
  catalogs: [
    { path: 'apps/api/locales/{locale}', include: ['apps/api/src'] },
    { path: 'apps/mobile/locales/access/{locale}', include: PHONE_ACCESS_SOURCES },
    {
      path: 'apps/mobile/locales/general/{locale}',
      include: ['apps/mobile/app.config.ts', 'apps/mobile/src', 'packages/mobile-ui/src'],
      exclude: PHONE_ACCESS_SOURCES,
    },
    { path: 'apps/web/locales/{locale}', include: ['apps/web/src', 'packages/web-ui/src'] },
    {
      path: 'packages/contracts/locales/{locale}',
      include: ['packages/api-client/src', 'packages/contracts/src'],
    },
  ],
});
