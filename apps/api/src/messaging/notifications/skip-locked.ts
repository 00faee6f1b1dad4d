import { type SQL, sql } from 'drizzle-orm';
import { notifications } from './notifications.tables';

/**
 * Limits `condition` to notifications that no other transaction has locked. A statement that waited
 * for one row while holding others could deadlock with a move-out, which deletes them in steps.
 */
export function skipLockedNotifications(condition: SQL | undefined): SQL {
  return sql`${notifications.id} = any(array(
    select ${notifications.id} from ${notifications} where ${condition} for update skip locked))`;
}
