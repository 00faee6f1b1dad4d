import { createManagerMembership } from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

const REQUESTS_PATH = '/communities/{communityId}/household-requests';
const REQUEST_PATH = `${REQUESTS_PATH}/{householdRequestId}`;

const LISTED_PERSON = { id: 'listed-id', displayName: 'Jo Park', email: 'jo@example.org' };
const REQUEST = {
  id: 'request-id',
  kind: 'invite',
  state: 'pending',
  displayName: 'Jo Park',
  email: 'jo@example.com',
  phone: null,
  requesterName: 'Ana Silva',
  unit: { id: 'unit-id', building: 'North', label: '204' },
  createdAt: '2026-03-05T20:00:00Z',
  conflicts: [{ ...LISTED_PERSON, kind: 'listed' }],
  candidates: [LISTED_PERSON],
};

it('asks for a child without an email address', async () => {
  const route = `POST ${REQUESTS_PATH}`;
  const { api } = await renderApp({ path: '/add-housemate', replies: { [route]: REQUEST } });
  await pressControl('radio', 'Without an account');
  await enterText('Their name', 'Leo Silva');

  await pressButton('Send request');

  expect((await api.waitForRequest(route)).body).toEqual({
    kind: 'no_account',
    displayName: 'Leo Silva',
  });
});

it('withdraws a pending request', async () => {
  const householdRoute = 'GET /communities/{communityId}/household';
  const { api } = await renderApp({
    path: '/household',
    replies: {
      [householdRoute]: { members: [], requests: [REQUEST] },
      [`DELETE ${REQUEST_PATH}`]: undefined,
    },
  });

  await pressButton('Withdraw request');
  await pressAlertButton('Withdraw');

  expect((await api.waitForRequest(`DELETE ${REQUEST_PATH}`)).path).toMatch(/request-id$/);
});

it('lets a manager reach a request from Home and resolve its conflict', async () => {
  const decisionRoute = `POST ${REQUEST_PATH}/decision`;
  const { api } = await renderApp({
    memberships: [createManagerMembership()],
    replies: {
      [`GET ${REQUESTS_PATH}`]: createPage([REQUEST]),
      [`GET ${REQUEST_PATH}`]: REQUEST,
      [decisionRoute]: REQUEST,
    },
  });
  await pressButton(/^Household requests/);
  await pressButton(/Jo Park/);

  await pressButton(/^The listed Jo Park/);
  await pressButton('Approve and invite');

  expect((await api.waitForRequest(decisionRoute)).body).toEqual({
    state: 'approved',
    residentId: 'listed-id',
  });
});
