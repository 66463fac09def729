import { Module } from '@nestjs/common';
import { CorrectionModule } from '../correction/correction.module';
import { ForecastModule } from '../forecast/forecast.module';
import { PlotsController } from './plots.controller';
import { PlotsRepository } from './plots.repository';
import { PlotsService } from './plots.service';

@Module({
  imports: [ForecastModule, CorrectionModule],
  controllers: [PlotsController],
  providers: [PlotsService, PlotsRepository],
  exports: [PlotsService],
})
export class PlotsModule {}
