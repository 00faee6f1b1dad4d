import {
  type AuthenticatorProof,
  type AuthenticatorSetup,
  type AuthenticatorStatus,
  authenticatorProofSchema,
  authenticatorSetupSchema,
  authenticatorStatusSchema,
  type ConfirmAuthenticatorInput,
  confirmAuthenticatorSchema,
  type RecoveryCodes,
  recoveryCodesSchema,
} from '@foyer/contracts/authenticators';
import { Body, Controller, Get, HttpStatus, Post, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AuthenticatorsService } from './authenticators.service';

@Controller('users/me/authenticator')
export class AuthenticatorsController {
  constructor(private readonly authenticators: AuthenticatorsService) {}

  @Get()
  @Endpoint({
    principal: 'user',
    summary: 'Tell whether the user has an authenticator app',
    response: authenticatorStatusSchema,
  })
  getStatus(@Principal() user: UserPrincipal): Promise<AuthenticatorStatus> {
    return this.authenticators.getStatus(user.userId);
  }

  @Post('setup')
  @Endpoint({
    principal: 'user',
    summary: 'Create the secret for a new authenticator app',
    response: authenticatorSetupSchema,
    status: HttpStatus.CREATED,
  })
  startSetup(@Principal() user: UserPrincipal): Promise<AuthenticatorSetup> {
    return this.authenticators.startSetup(user.userId);
  }

  @Put()
  @Endpoint({
    principal: 'user',
    summary: 'Confirm the new authenticator app, and sign out the user’s other devices',
    response: recoveryCodesSchema,
  })
  confirmSetup(
    @Principal() user: UserPrincipal,
    @Body({ schema: confirmAuthenticatorSchema }) input: ConfirmAuthenticatorInput,
  ): Promise<RecoveryCodes> {
    return this.authenticators.confirmSetup(user, input);
  }

  @Post('remove')
  @Endpoint({ principal: 'user', summary: 'Remove the user’s authenticator app' })
  removeAuthenticator(
    @Principal() user: UserPrincipal,
    @Body({ schema: authenticatorProofSchema }) input: AuthenticatorProof,
  ): Promise<void> {
    return this.authenticators.removeAuthenticator(user.userId, input.authenticatorCode);
  }
}
