import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ResidentContactsService } from '#messaging/resident-contacts/resident-contacts.service';
import { selectListedContacts } from './listed-contacts.repository';

/** Lets notices count and reach the residents who have no account. */
@Injectable()
export class ListedContactsService implements OnModuleInit {
  constructor(private readonly residentContacts: ResidentContactsService) {}

  onModuleInit(): void {
    this.residentContacts.registerLookup(selectListedContacts);
  }
}
