import { Module } from '@nestjs/common';
import { FramesService } from './frames.service';
import { SatelliteController } from './satellite.controller';
import { TilesService } from './tiles.service';

@Module({ controllers: [SatelliteController], providers: [FramesService, TilesService] })
export class SatelliteModule {}
