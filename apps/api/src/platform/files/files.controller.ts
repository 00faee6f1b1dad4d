import { extname } from 'node:path';
import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../adapters/file-storage';
import { ApiError, createNotFoundError } from '../errors/api-error';
import { Endpoint } from '../http/endpoint.decorator';
import { sendStream } from '../http/send-stream';
import { FilesService } from './files.service';
import { SignedUrlsService } from './signed-urls.service';

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.m4s': 'video/iso.segment',
  '.mp4': 'video/mp4',
  '.ts': 'video/mp2t',
};

@Controller('files')
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly signedUrls: SignedUrlsService,
  ) {}

  @Get(':grant/*')
  @Endpoint({
    principal: 'public',
    summary: 'Download a file, or a byte range of it, by a signed URL',
    status: HttpStatus.OK,
  })
  @ApiParam({ name: 'grant', type: String })
  @ApiParam({ name: 'path', type: String })
  async downloadFile(
    @Param() { grant, '*': key }: { grant: string; '*': string },
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const remainingSeconds = this.signedUrls.verifyGrant(grant, key);
    const rangeRequest = await this.findRequestedRange(request, key);
    const content = await this.files.readFile(key, rangeRequest?.range);
    if (!content) throw createNotFoundError('file');

    if (rangeRequest) {
      const { range, fileSize } = rangeRequest;
      reply.status(HttpStatus.PARTIAL_CONTENT);
      reply.header('Content-Range', `bytes ${range.start}-${range.end}/${fileSize}`);
    }
    reply.headers({
      'Accept-Ranges': 'bytes',
      'Cache-Control': `private, max-age=${remainingSeconds}, immutable`,
      'Content-Length': String(content.byteLength),
      'Content-Type': CONTENT_TYPE_BY_EXTENSION[extname(key)] ?? 'application/octet-stream',
    });
    await sendStream(reply, content.stream);
  }

  /** A malformed Range header, or one with several ranges, gets the whole file (RFC 9110, 14.2). */
  private async findRequestedRange(
    request: FastifyRequest,
    key: string,
  ): Promise<{ range: ByteRange; fileSize: number } | undefined> {
    if (!request.headers.range?.startsWith('bytes=')) return undefined;
    const fileSize = await this.files.findFileSize(key);
    if (fileSize === undefined) throw createNotFoundError('file');

    const ranges = parseRange(fileSize, request.headers.range, { combine: true });
    if (ranges === -1) {
      throw new ApiError(
        HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
        {
          code: 'range_not_satisfiable',
          reason: /* i18n */ 'This part of the file does not exist',
        },
        { 'Content-Range': `bytes */${fileSize}` },
      );
    }
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    return range && { range, fileSize };
  }
}
