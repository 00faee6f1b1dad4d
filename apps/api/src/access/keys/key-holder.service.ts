import { findDoorRuleDenial, getIssuedKeyState, isKeyDoor } from '@foyer/contracts/access-decision';
import { findKeyPeriod } from '@foyer/contracts/key-period';
import { isValidKeyState, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import type { GuestKey } from '@foyer/contracts/keys';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Request } from 'express';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { hashToken } from '#platform/secrets/tokens';
import { createDirections } from '../directions/create-directions';
import { DirectionsService } from '../directions/directions.service';
import { findHolderByToken, type KeyHolderPrincipal } from './key-holder.repository';
import { KeyPinsService } from './key-pins.service';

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

  async getGuestKey(holder: KeyHolderPrincipal): Promise<GuestKey> {
    const { key, issuerName, timeZone } = holder;
    const now = this.clock.getNow();
    const keyState = getIssuedKeyState(holder, now);
    if (!isValidKeyState(keyState)) return { state: keyState };
    const period = findKeyPeriod(key, timeZone, now);
    if (!period) return { state: 'expired' };

    const state = now < period.startsAt ? 'scheduled' : 'active';
    const site = await this.directions.getUnitSite(key.unitId);
    const doors = site.doors.filter((door) => isKeyDoor(holder, door));
    return {
      state,
      holderName: key.holderName,
      issuerName,
      community: site.community,
      startsAt: key.startsAt.toISOString(),
      endsAt: key.endsAt.toISOString(),
      singleUse: key.singleUse,
      delivery: key.delivery,
      weeklyHours: key.weeklyHours,
      usedAt: key.usedAt?.toISOString() ?? null,
      period: { startsAt: period.startsAt.toISOString(), endsAt: period.endsAt.toISOString() },
      pin: doors.some((door) => door.hasKiosk) ? this.keyPins.getPin(key) : null,
      doors: doors.map((door) => ({
        ...door,
        closedReason: findDoorRuleDenial(null, door, now)?.reason ?? null,
      })),
      directions: state === 'active' ? createDirections({ ...site, doors }) : null,
      mapboxToken: this.config.MAPBOX_TOKEN ?? null,
      serverTime: now.toISOString(),
    };
  }

  /** An ended key resolves too, so that its denied attempts reach the access log. */
  private async resolveKeyHolder(request: Request): Promise<KeyHolderPrincipal> {
    const token = findBearerToken(request);
    const holder = token && (await findHolderByToken(this.database, hashToken(token)));
    if (!holder) throw createUnauthenticatedError(KEY_INVALID_REASON);
    return holder;
  }
}
