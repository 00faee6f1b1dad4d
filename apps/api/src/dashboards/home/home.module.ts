import { Module } from '@nestjs/common';
import { NoticesModule } from '#resident-services/notices/notices.module';
import { HomeController } from './home.controller';
import { HomeService } from './home.service';

@Module({ imports: [NoticesModule], controllers: [HomeController], providers: [HomeService] })
export class HomeModule {}
