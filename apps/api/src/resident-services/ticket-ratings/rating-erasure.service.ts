import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UsersService } from '#identity/users/users.service';
import { redactRatingComments } from './rating-erasure.repository';

@Injectable()
export class RatingErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(redactRatingComments);
  }
}
