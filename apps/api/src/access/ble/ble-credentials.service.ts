import { CREDENTIAL_LIFETIME_MS } from '@foyer/ble-protocol/credential';
import type { BleCredential } from '@foyer/contracts/ble';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { SessionsService } from '#identity/auth/sessions.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UnitsService } from '#identity/units/units.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import { GroupRemovalsService } from '../access-groups/group-removals.service';
import { DoorsService } from '../doors/doors.service';
import { deleteExpiredRevocations } from './ble-controllers.repository';
import type { GrantedDoor, GrantScope } from './ble-grants.repository';
import * as repository from './ble-grants.repository';
import { BleRevocationsService } from './ble-revocations.service';
import { coversLifetime } from './credential-lifetime';
import { CredentialSigner } from './credential-signer';
import { getClockSerialNumber } from './serial-numbers';

function isAccessAllowed({ isSignedIn, member, door }: GrantedDoor): boolean {
  return isSignedIn && !door.retiredAt && isEntitledToDoor(member, door);
}

/** Issues credentials, and revokes those whose holder loses access. */
@Injectable()
export class BleCredentialsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly doors: DoorsService,
    private readonly groupRemovals: GroupRemovalsService,
    private readonly jobs: JobsService,
    private readonly memberships: MembershipsService,
    private readonly revocations: BleRevocationsService,
    private readonly sessions: SessionsService,
    private readonly signer: CredentialSigner,
    private readonly units: UnitsService,
  ) {}

  onModuleInit(): void {
    this.sessions.sessionsRevoked.addHandler((transaction, { sessionIds }) =>
      this.recheckCredentials(transaction, { sessionIds }),
    );
    this.memberships.membershipEnded.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(transaction, { communityId, membershipId: id }),
    );
    this.memberships.roleChanged.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(transaction, { communityId, membershipId: id }),
    );
    this.memberships.unitChanged.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(transaction, { communityId, membershipId: id }),
    );
    this.memberships.periodChanged.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(
        transaction,
        { communityId, membershipId: id },
        ({ member, expiresAt }) => coversLifetime(member, this.clock.getNow(), expiresAt),
      ),
    );
    this.units.buildingChanged.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(transaction, { communityId, unitId: id }),
    );
    this.doors.doorUpdated.addHandler(async (transaction, { id, communityId, retiredAt }) => {
      if (retiredAt) await this.recheckCredentials(transaction, { communityId, doorId: id });
    });
    this.doors.audienceChanged.addHandler((transaction, { id, communityId }) =>
      this.recheckCredentials(transaction, { communityId, doorId: id }),
    );
    this.groupRemovals.accessReduced.addHandler((transaction, scope) =>
      this.recheckCredentials(transaction, scope),
    );
    this.jobs.registerSchedule('delete_expired_ble_grants', '25 3 * * *', async () => {
      await repository.deleteExpiredGrants(this.database, this.clock.getNow());
      await deleteExpiredRevocations(this.database, this.clock.getNow());
    });
  }

  async issueCredentials(member: MemberPrincipal, publicKey: string): Promise<BleCredential[]> {
    const { sessionId, membershipId, communityId } = member;
    const now = this.clock.getNow();
    const latestExpiry = addMilliseconds(now, CREDENTIAL_LIFETIME_MS);
    const expiresAt = min([latestExpiry, member.endsAt ?? latestExpiry]);
    const doorIds = (await this.doors.listAllowedDoors(member)).map((door) => door.id);
    const serialNumber = getClockSerialNumber(now);
    const grant = { sessionId, membershipId, communityId, doorIds, serialNumber, expiresAt };
    const grantedDoors = await this.database.runTransaction(async (transaction) => {
      await repository.lockGrantsForIssuance(transaction, member);
      await repository.upsertGrant(transaction, grant);
      // Access is read again under the lock. A concurrent change has either committed by now, or
      // its recheckCredentials will find the grant and revoke it.
      return repository.selectGrantedDoors(transaction, { sessionIds: [sessionId], membershipId });
    });

    const phonePublicKey = Buffer.from(publicKey, 'base64');
    const claims = { sessionId, membershipId, phonePublicKey, expiresAtMs: expiresAt.getTime() };
    return Promise.all(
      grantedDoors
        .filter(isAccessAllowed)
        .filter((grantedDoor) => coversLifetime(grantedDoor.member, now, expiresAt))
        .map(async ({ grantId, serialNumber, doorId, beacon }) => ({
          doorId,
          beacon,
          credential: await this.signer.signCredential({
            grantId,
            serialNumber,
            doorId,
            ...claims,
          }),
        })),
    );
  }

  /** Revokes every credential in `scope` that would not be issued after `transaction`'s change. */
  private async recheckCredentials(
    transaction: Transaction,
    scope: GrantScope,
    isValid: (grantedDoor: GrantedDoor) => boolean = isAccessAllowed,
  ): Promise<void> {
    await repository.lockGrantsForRevocation(transaction, scope);
    const grantedDoors = await repository.selectGrantedDoors(transaction, scope);
    const invalidDoors = grantedDoors.filter((grantedDoor) => !isValid(grantedDoor));
    await this.revocations.revokeCredentials(transaction, invalidDoors);
  }
}
