import { Controller, Get } from '@nestjs/common';
import { Public } from '../accounts/auth.decorators';
import { HealthService, type Health } from './health.service';

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Public()
  getHealth(): Promise<Health> {
    return this.health.checkHealth();
  }
}
