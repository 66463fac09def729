import { Module } from '@nestjs/common';
import { ForecastModule } from '../forecast/forecast.module';
import { PlotsModule } from '../plots/plots.module';
import { DeliveryController } from './delivery/delivery.controller';
import { DeliveryRepository } from './delivery/delivery.repository';
import { DeliveryService } from './delivery/delivery.service';
import { EvaluatorRepository } from './evaluator/evaluator.repository';
import { EvaluatorService } from './evaluator/evaluator.service';
import { AlertEventsController } from './events/alert-events.controller';
import { AlertEventsRepository } from './events/alert-events.repository';
import { AlertEventsService } from './events/alert-events.service';
import { AlertPushesRepository } from './push/alert-pushes.repository';
import { AlertPushesService } from './push/alert-pushes.service';
import { PushSender, PushSenderFactory } from './push/push-sender';
import { AlertRulesController } from './rules/alert-rules.controller';
import { AlertRulesRepository } from './rules/alert-rules.repository';
import { AlertRulesService } from './rules/alert-rules.service';

@Module({
  imports: [ForecastModule, PlotsModule],
  controllers: [AlertRulesController, AlertEventsController, DeliveryController],
  providers: [
    AlertRulesService,
    AlertRulesRepository,
    AlertEventsService,
    AlertEventsRepository,
    EvaluatorService,
    EvaluatorRepository,
    AlertPushesService,
    AlertPushesRepository,
    DeliveryService,
    DeliveryRepository,
    {
      provide: PushSender,
      inject: [PushSenderFactory, DeliveryRepository],
      useFactory: (factory: PushSenderFactory, tokenStore: DeliveryRepository): PushSender | null =>
        factory.createSender(tokenStore),
    },
  ],
})
export class AlertsModule {}
