import { Module } from '@nestjs/common';
import { ForecastModule } from '../forecast/forecast.module';
import { PlotsController } from './plots.controller';
import { PlotsRepository } from './plots.repository';
import { PlotsService } from './plots.service';

@Module({
  imports: [ForecastModule],
  controllers: [PlotsController],
  providers: [PlotsService, PlotsRepository],
  exports: [PlotsService],
})
export class PlotsModule {}
