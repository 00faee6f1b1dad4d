import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { ByteRange } from '../adapters/file-storage';
import { ApiError, createNotFoundError } from '../errors/api-error';
import { ignoreClientDisconnect } from '../http/client-disconnect';
import { Endpoint } from '../http/endpoint.decorator';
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

  @Get(':grant/*key')
  @Endpoint({
    principal: 'public',
    summary: 'Download a file, or a byte range of it, by a signed URL',
    status: HttpStatus.OK,
  })
  async downloadFile(
    @Param('grant') grant: string,
    @Param('key') keySegments: string[],
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const key = keySegments.join('/');
    const remainingSeconds = this.signedUrls.verifyGrant(grant, key);
    const rangeRequest = await this.findRequestedRange(request, key);
    const content = await this.files.readFile(key, rangeRequest?.range);
    if (!content) throw createNotFoundError('file');

    if (rangeRequest) {
      const { range, fileSize } = rangeRequest;
      response.status(HttpStatus.PARTIAL_CONTENT);
      response.set('Content-Range', `bytes ${range.start}-${range.end}/${fileSize}`);
    }
    response.set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': `private, max-age=${remainingSeconds}, immutable`,
      'Content-Length': String(content.byteLength),
      'Content-Type': CONTENT_TYPE_BY_EXTENSION[extname(key)] ?? 'application/octet-stream',
    });
    await pipeline(content.stream, response).catch(ignoreClientDisconnect);
  }

  /** A malformed Range header, or one with several ranges, gets the whole file (RFC 9110, 14.2). */
  private async findRequestedRange(
    request: Request,
    key: string,
  ): Promise<{ range: ByteRange; fileSize: number } | undefined> {
    if (!request.headers.range?.startsWith('bytes=')) return undefined;
    const fileSize = await this.files.findFileSize(key);
    if (fileSize === undefined) throw createNotFoundError('file');

    const ranges = request.range(fileSize, { combine: true });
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
