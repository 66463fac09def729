import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { accounts, users } from '../../../server/src/accounts/accounts.tables';
import { Database } from '../../../server/src/database/database';
import { DEMO_USERS } from '../../demo';
import { seedAlerts } from './alerts';
import { seedCommunity } from './community';
import { seedCorrection } from './correction';
import { seedPlots } from './plots';
import { seedStations } from './stations';

export interface SeedContext {
  app: INestApplicationContext;
  /** The ids of `DEMO_USERS`, in the same order. */
  userIds: string[];
}

/** Fills an empty database with demo data. */
export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  if ((await database.$count(users)) > 0) return;

  const userIds: string[] = [];
  for (const { email, displayName } of DEMO_USERS) {
    const userId = randomUUID();
    await database
      .insert(users)
      .values({ id: userId, displayName, language: 'th', createdAt: new Date() });
    await database.insert(accounts).values({ userId, email });
    userIds.push(userId);
  }

  const context = { app, userIds };
  await seedPlots(context);
  await seedAlerts(context);
  await seedStations(context);
  await seedCorrection(context);
  await seedCommunity(context);
}
