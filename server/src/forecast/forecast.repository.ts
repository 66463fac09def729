import { Injectable } from '@nestjs/common';
import { eq, lt } from 'drizzle-orm';
import { Database } from '../database/database';
import { forecasts, type ForecastRow } from './forecast.tables';

@Injectable()
export class ForecastRepository {
  constructor(private readonly database: Database) {}

  async findForecast(placeKey: string): Promise<ForecastRow | undefined> {
    const [row] = await this.database
      .select()
      .from(forecasts)
      .where(eq(forecasts.placeKey, placeKey));
    return row;
  }

  async upsertForecast(row: ForecastRow): Promise<void> {
    await this.database
      .insert(forecasts)
      .values(row)
      .onConflictDoUpdate({ target: forecasts.placeKey, set: row });
  }

  async deleteForecastsBefore(cutoff: Date): Promise<void> {
    await this.database.delete(forecasts).where(lt(forecasts.fetchedAt, cutoff));
  }
}
