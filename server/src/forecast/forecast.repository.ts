import { Injectable } from '@nestjs/common';
import { inArray, lt } from 'drizzle-orm';
import { Database } from '../database/database';
import { deleteInBatches } from '../database/retention';
import { forecasts, type ForecastRow } from './forecast.tables';

@Injectable()
export class ForecastRepository {
  constructor(private readonly database: Database) {}

  findForecasts(placeKeys: string[]): Promise<ForecastRow[]> {
    return this.database.select().from(forecasts).where(inArray(forecasts.placeKey, placeKeys));
  }

  async upsertForecast(row: ForecastRow): Promise<void> {
    await this.database
      .insert(forecasts)
      .values(row)
      .onConflictDoUpdate({ target: forecasts.placeKey, set: row });
  }

  async deleteForecastsBefore(cutoff: Date): Promise<void> {
    await deleteInBatches(this.database, forecasts, lt(forecasts.fetchedAt, cutoff));
  }
}
