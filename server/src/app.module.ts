import { Module, type DynamicModule } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { DatabaseModule } from './database/database.module';
import { createProviders, type ServerDependencies } from './dependencies';
import { ForecastModule } from './forecast/forecast.module';
import { HealthModule } from './health/health.module';
import { JobsModule } from './jobs/jobs.module';
import { PlotsModule } from './plots/plots.module';
import { RateLimitsModule } from './rate-limits/rate-limits.module';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    RateLimitsModule,
    HealthModule,
    AccountsModule,
    ForecastModule,
    PlotsModule,
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = createProviders(dependencies);
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
