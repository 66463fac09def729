import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { ApiError } from '../http/api-error';

export interface Health {
  status: 'ok';
}

@Injectable()
export class HealthService {
  constructor(private readonly pool: Pool) {}

  async checkHealth(): Promise<Health> {
    try {
      await this.pool.query('select 1');
      return { status: 'ok' };
    } catch (cause) {
      throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
    }
  }
}
