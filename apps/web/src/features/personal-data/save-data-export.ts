import {
  DATA_EXPORT_FILE_NAME,
  type DataExport,
  formatDataExport,
} from '@foyer/contracts/personal-data';
import { saveFile } from '../../components/save-file';

export function saveDataExport(dataExport: DataExport): void {
  const content = formatDataExport(dataExport);
  saveFile(new File([content], DATA_EXPORT_FILE_NAME, { type: 'application/json' }));
}
