import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { selectBuildingNames } from './buildings.repository';

@Injectable()
export class BuildingsService {
  constructor(private readonly database: Database) {}

  listBuildings(communityId: string): Promise<string[]> {
    return selectBuildingNames(this.database, communityId);
  }
}
