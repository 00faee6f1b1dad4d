import { type StoreLinks, storeLinksSchema } from '@foyer/contracts/store-links';
import { Controller, Get, Inject } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { Endpoint } from '#platform/http/endpoint.decorator';

@Controller('store-links')
export class StoreLinksController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get()
  @Endpoint({
    principal: 'public',
    summary: 'Read where this server’s users install the phone app',
    response: storeLinksSchema,
  })
  getStoreLinks(): StoreLinks {
    return {
      appStoreUrl: this.config.APP_STORE_URL ?? null,
      playStoreUrl: this.config.PLAY_STORE_URL ?? null,
    };
  }
}
