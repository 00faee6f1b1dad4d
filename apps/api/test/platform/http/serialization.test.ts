import { expect, it, vi } from 'vitest';
import { UsersService } from '#identity/users/users.service';
import { createUser } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const user = await createUser(api);
const profile = (await user.get('/users/me')).body;

function mockProfile(row) {
  vi.spyOn(api.app.get(UsersService), 'getUser').mockResolvedValueOnce(row);
}

it('strips a field that the response schema does not declare', async () => {
  mockProfile({ ...profile, tokenHash: 'secret' });

  const response = await user.get('/users/me');

  expect(response.body).toEqual(profile);
});

it('answers 500 when a result does not match the response schema', async () => {
  mockProfile({ ...profile, id: undefined });

  const response = await user.get('/users/me');

  expect(response.body.code).toBe('internal_error');
});
