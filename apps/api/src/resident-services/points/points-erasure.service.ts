import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UsersService } from '#identity/users/users.service';
import { redactAdjustmentNotes } from './points-erasure.repository';

@Injectable()
export class PointsErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(redactAdjustmentNotes);
  }
}
