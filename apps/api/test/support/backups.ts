import { onTestFinished } from 'vitest';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';

const LIST_TABLES = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema = 'public' and is_generated = 'NEVER' group by table_name`;

/** Copies every table's rows, for the current test. File storage is not part of the backup. */
export async function createBackup(api) {
  const tables = await api.runQuery(LIST_TABLES);
  const buildScript = (buildStatement) => tables.map(buildStatement).join(';');
  await api.runQuery(`create schema backup;
    ${buildScript(({ name }) => `create table backup.${name} as table ${name}`)}`);
  onTestFinished(() => api.runQuery('drop schema if exists backup cascade'));

  async function restoreRows() {
    await api.app.get(AccessLossesService).copyLosses();
    // The replica role turns off foreign key checks, so that the order of the tables does not matter.
    await api.runQuery(`set local session_replication_role = replica;
      ${buildScript(
        ({ name, columns }) => `delete from ${name};
          insert into ${name} (${columns}) overriding system value select ${columns} from backup.${name}`,
      )};
      drop schema backup cascade`);
  }

  return {
    /** Restores the rows, and then does what the API does when it starts on a restored database. */
    async restoreAndRecover() {
      await restoreRows();
      await api.app.get(RestoreRecoveryService).reapplyLosses();
    },
  };
}
