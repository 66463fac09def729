import { Module, type DynamicModule } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { AlertsModule } from './alerts/alerts.module';
import { CommunityModule } from './community/community.module';
import { DatabaseModule } from './database/database.module';
import { createProviders, type ServerDependencies } from './dependencies';
import { ForecastModule } from './forecast/forecast.module';
import { HealthModule } from './health/health.module';
import { JobsModule } from './jobs/jobs.module';
import { MeasurementsModule } from './measurements/measurements.module';
import { PlotsModule } from './plots/plots.module';
import { PurchasesModule } from './purchases/purchases.module';
import { RateLimitsModule } from './rate-limits/rate-limits.module';
import { SatelliteModule } from './satellite/satellite.module';
import { StationsModule } from './stations/stations.module';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    RateLimitsModule,
    HealthModule,
    AccountsModule,
    ForecastModule,
    PlotsModule,
    AlertsModule,
    StationsModule,
    CommunityModule,
    SatelliteModule,
    MeasurementsModule,
    PurchasesModule,
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = createProviders(dependencies);
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
