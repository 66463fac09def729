import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@dinfa/core';
import {
  ingestResponseSchema,
  type IngestRequest,
  type IngestResponse,
} from '../../server/src/stations/ingest-schemas';
import {
  createBatches,
  createDeviceReadings,
  DEMO_HISTORY_MS,
  FARM_STATION,
  PRACTICE_STATION,
  type DemoStation,
} from './demo-stations';

/** Shorter than a real station's minute, so that a command is quick to try. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** A station that follows docs/station-protocol.md over HTTP. It prints the commands it runs. */
class SimulatedStation {
  /** Each start replays the whole history, which fills the time when the dev server was off. */
  private sentUntilMs = Date.now() - DEMO_HISTORY_MS;
  private readonly seenCommandIds = new Set<string>();
  private unacknowledgedIds: string[] = [];

  constructor(
    private readonly apiUrl: string,
    private readonly station: DemoStation,
  ) {}

  async runPollLoop(): Promise<never> {
    for (;;) {
      await this.sendNewReadings().catch((error: unknown) =>
        console.error(`Simulated station ${this.station.serial} will retry:`, error),
      );
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }

  private async sendNewReadings(): Promise<void> {
    const nowMs = Date.now();
    for (const batch of createBatches(this.station, this.sentUntilMs, nowMs)) {
      await this.sendBatch(batch);
    }
    this.sentUntilMs = nowMs;
    const deviceReadings = createDeviceReadings(nowMs - (nowMs % MINUTE_MS));
    await this.sendBatch({ serial: this.station.serial, readings: [], deviceReadings });
  }

  private async sendBatch(batch: IngestRequest): Promise<void> {
    const response = await fetch(`${this.apiUrl}/station/ingest`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${this.station.secret}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ ...batch, acknowledgedCommandIds: this.unacknowledgedIds }),
    });
    if (!response.ok)
      throw new Error(`Ingest returned ${response.status}: ${await response.text()}`);

    const { commands } = ingestResponseSchema.parse(await response.json());
    for (const command of commands) this.runCommand(command);
    this.unacknowledgedIds = commands.map(({ id }) => id);
  }

  private runCommand({ id, slot, action, durationS }: IngestResponse['commands'][number]): void {
    if (this.seenCommandIds.has(id)) return;
    this.seenCommandIds.add(id);
    const duration = durationS === undefined ? '' : ` for ${durationS} s`;
    console.log(`Simulated station ${this.station.serial}: slot ${slot} ${action}${duration}`);
  }
}

export function startStationSimulator(apiUrl: string): void {
  const { serial, pairingCode } = PRACTICE_STATION;
  console.log(`Practice station: serial ${serial}, pairing code ${pairingCode}`);
  for (const station of [FARM_STATION, PRACTICE_STATION]) {
    void new SimulatedStation(apiUrl, station).runPollLoop();
  }
}
