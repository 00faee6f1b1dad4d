import { randomUUID } from 'node:crypto';
import { issueKey } from '@foyer/api/test/key-factories';
import { createUnpairedKiosk } from '@foyer/api/test/test-kiosks';
import { readPairing } from '@foyer/door-controller/state/pairing-file';
import { installController } from '../../support/controller-process';
import type { ApiNode, Cluster } from './cluster';

export type ClusterCommunity = Awaited<ReturnType<typeof createClusterCommunity>>;
export type ClusterDoor = Awaited<ReturnType<ClusterCommunity['createOnlineDoor']>>;
export type ClusterResident = Awaited<ReturnType<ClusterCommunity['createResident']>>;

/** Creates a community through the CLI and the API, and adds its secrets to the log audit. */
export async function createClusterCommunity({ deployment, nodeA, logAudit }: Cluster) {
  async function signIn(node: ApiNode, email: string) {
    const client = await deployment.signIn(node.url, email);
    logAudit.addSecrets(client.token);
    await client.patch('/users/me', { displayName: 'Ana Silva' }).expect(200);
    return client;
  }

  const id = await deployment.createCommunity('morgan@example.com');
  const path = `/communities/${id}`;
  const manager = await signIn(nodeA, 'morgan@example.com');
  let nextNumber = 1;

  /** Posts to a path under the community, and returns the body of the successful response. */
  async function createResource(relativePath: string, input?: object, client = manager) {
    const response = await client.post(`${path}${relativePath}`, input);
    if (!response.ok) throw new Error(`POST ${relativePath} was refused: ${response.text}`);
    logAudit.addResponseSecrets(response.text);
    return response.body;
  }

  async function createResident(node: ApiNode) {
    const { id: unitId } = await createResource('/units', { label: String(nextNumber++) });
    const { inviteCode } = await createResource('/invites', { role: 'resident', unitId });
    const email = `${randomUUID()}@example.com`;
    const resident = await signIn(node, email);
    const { body } = await resident.post('/memberships', { inviteCode }).expect(201);
    return Object.assign(resident, { email, unitId, membershipId: body.id });
  }

  function createDoor() {
    return createResource('/doors', { name: `Door ${nextNumber++}` });
  }

  /** The door's controller is a production process that connects to `node`. */
  async function createOnlineDoor(node: ApiNode) {
    const door = await createDoor();
    const { pairingCode } = await createResource(`/doors/${door.id}/pairing-codes`);
    const { shelly, stateDirectory, startProcess } = await installController(deployment, {
      apiUrl: node.url,
      pairingCode,
    });
    const pulseTimesMs: number[] = [];
    const { sendResponse } = shelly;
    shelly.sendResponse = (response) => {
      pulseTimesMs.push(Date.now());
      sendResponse(response);
    };
    const controller = logAudit.addProcess(await startProcess());
    logAudit.addSecrets((await readPairing(stateDirectory)).token);
    return {
      ...door,
      pulseTimesMs,
      controller,
      async restartController() {
        this.controller = logAudit.addProcess(await startProcess());
      },
      requestUnlock: (client, requestId = randomUUID()) =>
        client.post(`${path}/doors/${door.id}/unlock`, { requestId }),
    };
  }

  async function createKiosk(node: ApiNode, door) {
    const { id: kioskId, pairingCode } = await createUnpairedKiosk(
      manager,
      door,
      `Kiosk ${nextNumber++}`,
    );
    const { body } = await node.createClient().post('/kiosk-devices', { pairingCode }).expect(201);
    logAudit.addSecrets(pairingCode, body.token);
    return Object.assign(node.createClient(body), { id: kioskId });
  }

  async function createKey(issuer, door) {
    const key = await issueKey(issuer, [door]);
    logAudit.addResponseSecrets(JSON.stringify(key));
    return key;
  }

  return {
    id,
    path,
    manager,
    createResource,
    createResident,
    createDoor,
    createOnlineDoor,
    createKiosk,
    createKey,
  };
}
