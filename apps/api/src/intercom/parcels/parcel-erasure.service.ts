import { Injectable, type OnModuleInit } from '@nestjs/common';
import { VisitErasureService } from '../visits/visit-erasure.service';
import { deleteVisitParcels } from './parcel-erasure.repository';

@Injectable()
export class ParcelErasureService implements OnModuleInit {
  constructor(private readonly visitErasure: VisitErasureService) {}

  onModuleInit(): void {
    this.visitErasure.visitsAnonymized.addHandler(deleteVisitParcels);
  }
}
