import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { hashSecret } from '../common/secrets';
import { ApiError } from '../http/api-error';
import { cleanBatch, cleanDeviceReadings } from './clean-batch';
import { CommandsRepository } from './commands.repository';
import { DevicesRepository } from './devices.repository';
import type { IngestRequest, IngestResponse } from './ingest-schemas';
import { IngestRepository } from './ingest.repository';

@Injectable()
export class IngestService {
  constructor(
    private readonly repository: IngestRepository,
    private readonly devices: DevicesRepository,
    private readonly commands: CommandsRepository,
    private readonly clock: Clock,
  ) {}

  /** Each step is idempotent, so the station's retry completes a request that failed midway. */
  async ingestBatch(secret: string | undefined, request: IngestRequest): Promise<IngestResponse> {
    const { serial, acknowledgedCommandIds = [] } = request;
    const stationId = secret && (await this.repository.findStationId(serial, hashSecret(secret)));
    if (!stationId) {
      throw new ApiError('unauthorized', `The bearer token is not the secret of station ${serial}`);
    }

    const now = this.clock.getNow();
    const batch = cleanBatch(request, now);
    await this.repository.insertBatch(stationId, batch);

    const deviceReadings = cleanDeviceReadings(request, now);
    if (deviceReadings.length > 0) await this.devices.insertReadings(stationId, deviceReadings);

    if (acknowledgedCommandIds.length > 0) {
      await this.commands.acknowledgeCommands(stationId, acknowledgedCommandIds, now);
    }
    const commands = await this.commands.deliverCommands(stationId, now);

    return {
      serverTime: now.toISOString(),
      acceptedCount: batch.timesMs.length,
      rejectedCount: request.readings.length - batch.timesMs.length,
      commands: commands.map((row) => ({ ...row, durationS: row.durationS ?? undefined })),
    };
  }
}
