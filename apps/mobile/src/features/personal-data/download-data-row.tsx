import { useExportOwnData } from '@foyer/api-client/personal-data';
import { DATA_EXPORT_FILE_NAME, formatDataExport } from '@foyer/contracts/personal-data';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';

/** Needs no membership, so that someone who has moved out can use it too. */
export function DownloadDataRow(): ReactElement {
  const { i18n } = useLingui();
  const { fileSharer } = useAdapters();
  const exportData = useExportOwnData((dataExport) =>
    fileSharer.shareFile({
      fileName: DATA_EXPORT_FILE_NAME,
      mimeType: 'application/json',
      content: formatDataExport(dataExport),
    }),
  );
  return (
    <Row
      title={i18n.t('Download my data')}
      subtitle={
        exportData.isPending
          ? i18n.t('Preparing your file…')
          : i18n.t('Everything Foyer holds about you')
      }
      icon="download-outline"
      trailing={null}
      disabled={exportData.isPending}
      onPress={() => exportData.mutate()}
    />
  );
}
