import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type PlayableVideo,
  playableVideoSchema,
  type UploadVideoInput,
  uploadVideoSchema,
  type Video,
  type VideoUploadQuery,
  videoSchema,
  videoUploadQuerySchema,
} from '@foyer/contracts/videos';
import { Controller, Delete, Get, HttpStatus, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '#platform/errors/api-error';
import { allowSlowBody } from '#platform/http/body-timeout';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { createInterruptedUploadError, validateUploadHeaders } from './upload-request';
import { VideosService } from './videos.service';

@Controller('communities/:communityId')
export class VideosController {
  constructor(private readonly videos: VideosService) {}

  @Get('videos')
  @Endpoint({
    permission: 'posts.read',
    summary: 'List the videos that are ready to play',
    response: createPageSchema(videoSchema),
  })
  listVideos(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Video>> {
    return this.videos.listVideos({ communityId: member.communityId, states: ['ready'] }, query);
  }

  @Get('video-uploads')
  @Endpoint({
    permission: 'videos.manage',
    summary: 'List all videos, including those that are processing or have failed',
    response: createCountedPageSchema(videoSchema),
  })
  listVideoUploads(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: videoUploadQuerySchema }) query: VideoUploadQuery,
  ): Promise<CountedPage<Video>> {
    return this.videos.listUploads(manager.communityId, query);
  }

  @Post('videos')
  @Endpoint({
    permission: 'videos.manage',
    summary: 'Upload a video of up to 2 GB as the request body',
    response: videoSchema,
    status: HttpStatus.CREATED,
  })
  @ApiConsumes('application/octet-stream', 'video/*')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  async uploadVideo(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: uploadVideoSchema }) input: UploadVideoInput,
    @Req() request: FastifyRequest,
  ): Promise<Video> {
    validateUploadHeaders(request);
    allowSlowBody(request.raw);
    try {
      return await this.videos.uploadVideo(manager, input, request.raw);
    } catch (error) {
      if (error instanceof ApiError || !request.raw.readableAborted) throw error;
      throw createInterruptedUploadError();
    }
  }

  @Get('videos/:videoId')
  @Endpoint({
    permission: 'posts.read',
    summary: 'Get a ready video with its HLS address',
    response: playableVideoSchema,
  })
  getPlayableVideo(
    @Principal() member: MemberPrincipal,
    @IdParam('videoId') videoId: string,
  ): Promise<PlayableVideo> {
    return this.videos.getPlayableVideo(member.communityId, videoId);
  }

  @Delete('videos/:videoId')
  @Endpoint({ permission: 'videos.manage', summary: 'Delete a video and its files' })
  deleteVideo(
    @Principal() manager: MemberPrincipal,
    @IdParam('videoId') videoId: string,
  ): Promise<void> {
    return this.videos.deleteVideo(manager, videoId);
  }
}
