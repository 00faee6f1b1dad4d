import { expect, it } from 'vitest';
import { users } from '#identity/users/users.tables';
import { insertRows } from '#platform/database/insert-rows';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const createdAt = new Date('2027-03-01T12:00:00.123Z');

async function insertUser(fields) {
  await api.database.runTransaction((transaction) =>
    insertRows(transaction, users, [{ createdAt, ...fields }]),
  );
  const [row] = await api.runQuery('select * from users where email = $1', [fields.email]);
  return row;
}

it('gives omitted fields their defaults', async () => {
  expect(await insertUser({ email: 'ana@example.com' })).toMatchObject({
    id: expect.any(String),
    display_name: '',
    phone: null,
    created_at: createdAt,
  });
});

it('keeps an emoji and replaces half of one', async () => {
  const row = await insertUser({ email: 'ben@example.com', displayName: '🔑 \ud83d' });

  expect(row.display_name).toBe('🔑 \ufffd');
});
