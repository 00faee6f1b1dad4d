import { Inject, Injectable } from '@nestjs/common';
import { isAllowedNumber } from '#identity/users/allowed-number';
import type { Identifier } from '#identity/users/identifier';
import { IdentifierMessagesService } from '#identity/users/identifier-messages.service';
import { CONFIG, type Config } from '#platform/config/config';
import type { Executor } from '#platform/database/database';
import {
  type ContactFilter,
  type ResidentContact,
  selectAccountContacts,
} from './resident-contacts.repository';

type ContactLookup = (executor: Executor, filter: ContactFilter) => Promise<ResidentContact[]>;

/** Finds everyone who lives in a community, with or without an account. */
@Injectable()
export class ResidentContactsService {
  private readonly lookups: ContactLookup[] = [selectAccountContacts];

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly messages: IdentifierMessagesService,
  ) {}

  /** Adds the residents whom a higher module stores. Call from onModuleInit. */
  registerLookup(lookup: ContactLookup): void {
    this.lookups.push(lookup);
  }

  async listContacts(executor: Executor, filter: ContactFilter): Promise<ResidentContact[]> {
    const contactLists = [];
    for (const lookup of this.lookups) contactLists.push(await lookup(executor, filter));
    return contactLists.flat();
  }

  /** Prefers email, because a text costs the operator money and a number may be a landline. */
  findAddress({ email, phone }: ResidentContact): Identifier | undefined {
    if (email) return { channel: 'email', value: email };
    if (!phone || !isAllowedNumber(this.config, phone)) return undefined;
    const address: Identifier = { channel: 'phone', value: phone };
    return this.messages.canSendTo(address) ? address : undefined;
  }
}
