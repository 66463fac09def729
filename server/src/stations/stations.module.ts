import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { PurchasesModule } from '../purchases/purchases.module';
import { CommandsRepository } from './commands.repository';
import { DevicesController } from './devices.controller';
import { DevicesRepository } from './devices.repository';
import { DevicesService } from './devices.service';
import { IngestController } from './ingest.controller';
import { IngestRepository } from './ingest.repository';
import { IngestService } from './ingest.service';
import { ProvisioningService } from './provisioning.service';
import { ReadingsRepository } from './readings.repository';
import { StationsController } from './stations.controller';
import { StationsRepository } from './stations.repository';
import { StationsService } from './stations.service';

@Module({
  imports: [AccountsModule, PurchasesModule],
  controllers: [StationsController, DevicesController, IngestController],
  providers: [
    StationsService,
    StationsRepository,
    ReadingsRepository,
    DevicesService,
    DevicesRepository,
    CommandsRepository,
    IngestService,
    IngestRepository,
    ProvisioningService,
  ],
})
export class StationsModule {}
