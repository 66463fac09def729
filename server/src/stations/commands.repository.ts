import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import {
  deviceCommands as commands,
  externalDevices as devices,
  type CommandRow,
} from './devices.tables';
import type { PreparedQuery } from './prepared-query';

type DeliveredCommand = Pick<CommandRow, 'id' | 'action' | 'durationS'> & { slot: number };

const isUnacknowledged = and(eq(commands.deviceId, devices.id), isNull(commands.acknowledgedAt));

@Injectable()
export class CommandsRepository {
  private readonly deliveryUpdate: PreparedQuery<DeliveredCommand[]>;

  constructor(private readonly database: Database) {
    const now = sql`${sql.placeholder('now')}`;
    this.deliveryUpdate = database
      .update(commands)
      .set({ deliveredAt: now })
      .from(devices)
      .where(
        and(
          eq(devices.stationId, sql.placeholder('stationId')),
          isUnacknowledged,
          or(isNull(commands.expiresAt), gte(commands.expiresAt, now)),
        ),
      )
      .returning({
        id: commands.id,
        slot: devices.slot,
        action: commands.action,
        durationS: commands.durationS,
      })
      .prepare('deliver_device_commands');
  }

  /** Returns whether the device still exists. */
  replaceCommand(command: CommandRow): Promise<boolean> {
    // A delivered "on" may be running without an acknowledgement. Its replacement inherits the
    // delivery time, so that its own expiry does not report that the device never started.
    const deliveredAt = sql`case when ${commands.action} = 'on' and ${commands.acknowledgedAt} is null
      then ${commands.deliveredAt} end`;
    return this.database.transaction(async (transaction) => {
      const [device] = await transaction
        .select()
        .from(devices)
        .where(eq(devices.id, command.deviceId))
        .for('no key update');
      if (!device) return false;
      await transaction
        .insert(commands)
        .values(command)
        .onConflictDoUpdate({ target: commands.deviceId, set: { ...command, deliveredAt } });
      return true;
    });
  }

  /** Returns the commands that are neither acknowledged nor expired, and records the delivery. */
  deliverCommands(stationId: string, now: Date): Promise<DeliveredCommand[]> {
    return this.deliveryUpdate.execute({ stationId, now });
  }

  acknowledgeCommands(stationId: string, ids: string[], now: Date): Promise<void> {
    const filter = and(
      eq(devices.stationId, stationId),
      isUnacknowledged,
      inArray(commands.id, ids),
    );
    // The station starts its timer on delivery. "Off" has no duration, so its end time is null.
    const runningUntil = sql`coalesce(${commands.deliveredAt}, ${now.toISOString()})
      + ${commands.durationS} * interval '1 second'`;
    return this.database.transaction(async (transaction) => {
      await transaction.update(devices).set({ runningUntil }).from(commands).where(filter);
      await transaction.update(commands).set({ acknowledgedAt: now }).from(devices).where(filter);
    });
  }
}
