import { type Photo, photoSchema } from '@foyer/contracts/photos';
import { Controller, HttpStatus, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { ApiFileBody } from '#platform/http/file-upload';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { readPhotoUpload } from './photo-upload';
import { PhotosService } from './photos.service';

const UPLOADS_PER_MEMBER: RateLimit = {
  name: 'photo_uploads_per_member',
  maxAttempts: 60,
  windowSeconds: 3600,
};

@Controller('communities/:communityId/photos')
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Post()
  @Endpoint({
    permission: 'photos.upload',
    summary:
      'Upload a photo, which is deleted unless a ticket, post or perk uses it within 24 hours',
    response: photoSchema,
    status: HttpStatus.CREATED,
  })
  @ApiFileBody()
  async uploadPhoto(
    @Principal() { membershipId }: MemberPrincipal,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Photo> {
    await this.rateLimits.consumeAttempt(UPLOADS_PER_MEMBER, membershipId);
    const image = await readPhotoUpload(request, reply);
    return this.photos.storeMemberPhoto(membershipId, image);
  }
}
