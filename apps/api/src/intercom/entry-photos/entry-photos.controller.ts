import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type EntryPhoto,
  type EntryPhotoQuery,
  entryPhotoQuerySchema,
  entryPhotoSchema,
  type PhotoRecall,
  photoRecallSchema,
} from '@foyer/contracts/entry-photos';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { EntryPhotosService } from './entry-photos.service';

@Controller('communities/:communityId')
export class EntryPhotosController {
  constructor(private readonly entryPhotos: EntryPhotosService) {}

  @Get('entry-photos')
  @Endpoint({
    permission: 'entry_photos.recall',
    summary: 'Recall a kiosk’s entry photos, newest first. The recall is logged',
    response: createPageSchema(entryPhotoSchema),
  })
  recallEntryPhotos(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: entryPhotoQuerySchema }) query: EntryPhotoQuery,
  ): Promise<Page<EntryPhoto>> {
    return this.entryPhotos.recallEntryPhotos(manager, query);
  }

  @Get('entry-photos/:visitId')
  @Endpoint({
    permission: 'entry_photos.recall',
    summary: 'Recall one visit’s entry photo. The recall is logged',
    response: entryPhotoSchema,
  })
  recallVisitPhoto(
    @Principal() manager: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<EntryPhoto> {
    return this.entryPhotos.recallVisitPhoto(manager, visitId);
  }

  @Get('photo-recalls')
  @Endpoint({
    permission: 'entry_photos.recall',
    summary: 'List recalls of entry photos, newest first',
    response: createPageSchema(photoRecallSchema),
  })
  listRecalls(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PhotoRecall>> {
    return this.entryPhotos.listRecalls(manager.communityId, query);
  }
}
