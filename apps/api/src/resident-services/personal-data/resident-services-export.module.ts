import { EXPORT_PHOTO_LINK_HOURS } from '@foyer/contracts/personal-data';
import { Inject, Module, type OnModuleInit } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { PhotosModule } from '#photos/photos.module';
import { PhotosService } from '#photos/photos.service';
import { CONFIG, type Config } from '#platform/config/config';
import * as repository from './resident-services-export.repository';

@Module({ imports: [PhotosModule] })
export class ResidentServicesExportModule implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly personalData: PersonalDataService,
    private readonly photos: PhotosService,
  ) {}

  onModuleInit(): void {
    this.personalData.registerExport('tickets', async (executor, subject) => {
      const tickets = await repository.selectTickets(executor, subject);
      return tickets.map(({ photoIds, ...ticket }) => ({
        ...ticket,
        photoUrls: photoIds.map((photoId) => this.createPhotoUrl(photoId)),
      }));
    });
    this.personalData.registerExport('ticketEntries', repository.selectTicketEntries);
    this.personalData.registerExport('pointsEntries', repository.selectPointsEntries);
    this.personalData.registerExport('redemptions', repository.selectRedemptions);
    this.personalData.registerExport('couponUses', repository.selectCouponUses);
    this.personalData.registerExport('eventCheckIns', repository.selectEventCheckIns);
  }

  private createPhotoUrl(photoId: string): string {
    const { url } = this.photos.signPhoto(photoId, EXPORT_PHOTO_LINK_HOURS * secondsInHour);
    return this.config.PUBLIC_URL + url;
  }
}
