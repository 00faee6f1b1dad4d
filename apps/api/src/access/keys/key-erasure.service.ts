import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UsersService } from '#identity/users/users.service';
import { deleteAccountKeys } from './key-erasure.repository';

@Injectable()
export class KeyErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(deleteAccountKeys);
  }
}
