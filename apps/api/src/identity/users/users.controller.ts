import {
  type UpdateUserInput,
  type User,
  updateUserSchema,
  userSchema,
} from '@foyer/contracts/users';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { UsersService } from './users.service';

@Controller('users/me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Endpoint({ principal: 'user', summary: 'Get the signed-in user', response: userSchema })
  getUser(@Principal() user: UserPrincipal): Promise<User> {
    return this.users.getUser(user.userId);
  }

  @Patch()
  @Endpoint({
    principal: 'user',
    summary: 'Change the signed-in user’s name or language',
    response: userSchema,
  })
  updateUser(
    @Principal() user: UserPrincipal,
    @Body({ schema: updateUserSchema }) input: UpdateUserInput,
  ): Promise<User> {
    return this.users.updateUser(user.userId, input);
  }
}
