import { DATA_EXPORT_FILE_NAME, type DataExport, formatDataExport } from '@foyer/contracts/personal-data';

export function saveDataExport(dataExport: DataExport): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([formatDataExport(dataExport)], { type: 'application/json' }));
  link.download = DATA_EXPORT_FILE_NAME;
  link.click();
  URL.revokeObjectURL(link.href);
}
