import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { createNotFoundError } from '../http/api-error';
import {
  createCredentials,
  createSerial,
  hashCredentials,
  type StationCredentials,
} from './credentials';
import { StationsRepository } from './stations.repository';

/** The operator's actions. Only hashes are stored, so credentials are returned exactly once. */
@Injectable()
export class ProvisioningService {
  constructor(
    private readonly repository: StationsRepository,
    private readonly clock: Clock,
  ) {}

  async provisionStations(count: number): Promise<StationCredentials[]> {
    const credentials = Array.from({ length: count }, () => createCredentials(createSerial()));
    const hashedCredentials = await Promise.all(credentials.map(hashCredentials));
    await this.repository.insertStations(hashedCredentials, this.clock.getNow());
    return credentials;
  }

  async rotateCredentials(serial: string): Promise<StationCredentials> {
    const credentials = createCredentials(serial);
    const isFound = await this.repository.updateCredentials(await hashCredentials(credentials));
    if (!isFound) throw createNotFoundError('Station', serial);
    return credentials;
  }

  async unlinkStation(serial: string): Promise<{ serial: string }> {
    const stationCount = await this.repository.unlinkStationBySerial(serial, this.clock.getNow());
    if (stationCount === 0) throw createNotFoundError('Station', serial);
    return { serial };
  }
}
