import {
  findKeyRuleDenial,
  getIssuedKeyState,
  hasIssuerLeft,
  isKeyDoor,
} from '@foyer/contracts/access-decision';
import { findKeyPeriod } from '@foyer/contracts/key-period';
import { isValidKeyState, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import type { GuestEntry, GuestKey } from '@foyer/contracts/keys';
import { renderMessage } from '@foyer/contracts/messages';
import type { I18n } from '@lingui/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import type { FastifyRequest } from 'fastify';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { hashToken } from '#platform/secrets/tokens';
import { createDirections } from '../directions/create-directions';
import { DirectionsService } from '../directions/directions.service';
import {
  findHolderByToken,
  findLatestEntry,
  type KeyHolderPrincipal,
} from './key-holder.repository';
import { KeyPinsService } from './key-pins.service';

/** How long after an entry the key page confirms it and shows the directions. */
const ENTRY_DISPLAY_MINUTES = 30;

/** Authenticates a key's token and decides what its holder may see. */
@Injectable()
export class KeyHolderService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly directions: DirectionsService,
    private readonly keyPins: KeyPinsService,
    private readonly resolvers: PrincipalResolvers,
  ) {}

  onModuleInit(): void {
    this.resolvers.registerResolver('key_holder', (request) => this.resolveKeyHolder(request));
  }

  async getGuestKey(holder: KeyHolderPrincipal, i18n: I18n): Promise<GuestKey> {
    const { key, issuerName, timeZone } = holder;
    const now = this.clock.getNow();
    const keyState = getIssuedKeyState(holder, now);
    const entry = await this.findRecentEntry(holder, now);
    if (!isValidKeyState(keyState) && !entry) return { state: keyState };

    const site = await this.directions.getSite(key);
    const doors = site.doors.filter((door) => isKeyDoor(holder, door));
    const directions = createDirections(site, doors);
    const mapboxToken = this.config.MAPBOX_TOKEN ?? null;
    if (!isValidKeyState(keyState)) return { state: keyState, entry, directions, mapboxToken };

    // A valid key always has a period left.
    const period = findKeyPeriod(key, timeZone, now) ?? key;
    const state = now < period.startsAt ? 'scheduled' : 'active';
    return {
      state,
      holderName: key.holderName,
      isPass: key.purpose !== null,
      issuerName: issuerName ?? '',
      communityId: key.communityId,
      community: site.community,
      startsAt: key.startsAt.toISOString(),
      endsAt: key.endsAt.toISOString(),
      singleUse: key.singleUse,
      delivery: key.delivery,
      weeklyHours: key.weeklyHours,
      usedAt: key.usedAt?.toISOString() ?? null,
      period: { startsAt: period.startsAt.toISOString(), endsAt: period.endsAt.toISOString() },
      pin: doors.some((door) => door.hasKiosk) ? this.keyPins.getPin(key) : null,
      doors: doors.map((door) => {
        const denial = findKeyRuleDenial(holder, door, now);
        return { ...door, closedReason: denial && renderMessage(i18n, denial.reason) };
      }),
      entry,
      directions: state === 'active' || entry ? directions : null,
      mapboxToken,
      serverTime: now.toISOString(),
    };
  }

  /** A revocation or the issuer's move-out hides the entry, and the directions with it. */
  private async findRecentEntry(holder: KeyHolderPrincipal, now: Date): Promise<GuestEntry | null> {
    const { id, arrivedAt, revokedAt } = holder.key;
    if (!arrivedAt || revokedAt || hasIssuerLeft(holder, now)) return null;
    const entry = await findLatestEntry(
      this.database.entryPath,
      id,
      subMinutes(now, ENTRY_DISPLAY_MINUTES),
    );
    return entry ? { ...entry, at: entry.at.toISOString() } : null;
  }

  /** An ended key resolves too, so that its denied attempts reach the access log. */
  private async resolveKeyHolder(request: FastifyRequest): Promise<KeyHolderPrincipal> {
    const token = findBearerToken(request);
    const holder = token && (await findHolderByToken(this.database.entryPath, hashToken(token)));
    if (!holder) throw createUnauthenticatedError(KEY_INVALID_REASON);
    return holder;
  }
}
