import { TestClient } from './test-client';

function uploadRoster(client, path, lines, options) {
  return client
    .post(path)
    .field('options', JSON.stringify(options))
    .attach('file', Buffer.from(lines.join('\n')), 'roster.csv');
}

export function previewRoster(community, lines, options = {}) {
  return uploadRoster(
    community.manager,
    `${community.path}/roster-imports/preview`,
    lines,
    options,
  );
}

export function importRoster(community, lines, options = {}, client = community.manager) {
  return uploadRoster(client, `${community.path}/roster-imports`, lines, options);
}

/** Returns a client that sends the key's token, with the key's `id`. */
export async function createApiKey(community, role = 'manager', creator = community.manager) {
  const { body } = await creator
    .post(`${community.path}/api-keys`, { name: 'Leasing system', role })
    .expect(201);
  return Object.assign(new TestClient(community.api.url, body.token), { id: body.id });
}

/** "<unit label>/<name>" for each member and each listed person. */
export async function listOccupants({ manager, path }) {
  const { body } = await manager.get(`${path}/households?limit=200`).expect(200);
  return body.items.flatMap(({ label, residents }) =>
    residents.map(({ displayName }) => `${label}/${displayName}`).sort(),
  );
}

/** "<building>/<label>" for each unit. */
export async function listUnitNames({ manager, path }) {
  const { body } = await manager.get(`${path}/units`).expect(200);
  return body.items.map(({ building, label }) => `${building}/${label}`);
}
