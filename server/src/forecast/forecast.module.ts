import { Module } from '@nestjs/common';
import { ForecastResponsesService } from './forecast-responses.service';
import { ForecastController } from './forecast.controller';
import { ForecastRepository } from './forecast.repository';
import { ForecastService } from './forecast.service';

@Module({
  controllers: [ForecastController],
  providers: [ForecastResponsesService, ForecastService, ForecastRepository],
  exports: [ForecastService],
})
export class ForecastModule {}
