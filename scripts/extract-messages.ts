// Updates the PO catalogs from the source. Run it from the repository root.
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { SOURCE_LOCALE } from '../packages/contracts/src/locales';
import { TARGET_LOCALES } from './catalog-entries';

const config = getConfig();

for (const catalog of await getCatalogs(config)) {
  const previousSource = await catalog.read(SOURCE_LOCALE);
  const messagesByLocale = await catalog.make({
    clean: true,
    overwrite: true,
    locale: config.locales,
    orderBy: config.orderBy,
  });
  if (!messagesByLocale) throw new Error(`The sources of ${catalog.path} could not be parsed`);

  // A coded message keeps its id when its English is reworded, so its translations become fuzzy.
  const rewordedIds = Object.entries(messagesByLocale[SOURCE_LOCALE] ?? {})
    .filter(([id, { translation }]) => {
      const previousText = previousSource?.[id]?.translation;
      return previousText !== undefined && previousText !== translation;
    })
    .map(([id]) => id);
  for (const locale of TARGET_LOCALES) {
    const messages = messagesByLocale[locale] ?? {};
    for (const [id, message] of Object.entries(messages)) {
      if (rewordedIds.includes(id)) message.extra = { ...message.extra, flags: ['fuzzy'] };
    }
    await catalog.write(locale, messages);
  }
}
