import { getItem, STATION_SERIAL_LENGTH, stationSerialSchema } from '@dinfa/core';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import type { StationCredentials } from '../stations/credentials';
import { prepareLabelDirectory, writeLabel } from '../stations/labels';
import { ProvisioningService } from '../stations/provisioning.service';
import { setCommandAction, type AdminContext } from './admin-command';

const MAX_PROVISION_COUNT = 1000;

function parseCount(text: string): number {
  const count = Number(text);
  if (/^\d+$/.test(text) && count >= 1 && count <= MAX_PROVISION_COUNT) return count;
  throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_PROVISION_COUNT}.`);
}

function parseSerial(text: string): string {
  const serial = stationSerialSchema.safeParse(text).data;
  if (serial) return serial;
  throw new InvalidArgumentError(`It must be ${STATION_SERIAL_LENGTH} letters or digits.`);
}

function getSerial(command: Command): string {
  return getItem(command.processedArgs, 0);
}

function formatCredentials({ serial, pairingCode, secret }: StationCredentials): string {
  return `serial ${serial}  pairing code ${pairingCode}  secret ${secret}`;
}

/** Checks `--label-directory` before issuing, because issued credentials cannot be read back. */
async function issueWithLabels<Result extends StationCredentials | StationCredentials[]>(
  command: Command,
  issueCredentials: () => Promise<Result>,
): Promise<Result> {
  const { labelDirectory } = command.opts<{ labelDirectory?: string }>();
  if (labelDirectory === undefined) return issueCredentials();

  await prepareLabelDirectory(labelDirectory);
  const result = await issueCredentials();
  const stations: StationCredentials[] = Array.isArray(result) ? result : [result];
  for (const station of stations) await writeLabel(labelDirectory, station);
  return result;
}

export function addStationCommands(program: Command, context: AdminContext): void {
  const group = program.command('stations').description('provision and reset weather stations');
  const serialArgument = new Argument('<serial>', "the station's serial").argParser(parseSerial);
  const labelOption = new Option('--label-directory <path>', 'write a QR label as <serial>.svg');

  const provision = group
    .command('provision')
    .description('create stations and print their credentials, which cannot be shown again')
    .requiredOption('--count <number>', 'the number of stations', parseCount)
    .addOption(labelOption);
  setCommandAction(provision, context, {
    runCommand: (app, command) =>
      issueWithLabels(command, () =>
        app.get(ProvisioningService).provisionStations(command.opts<{ count: number }>().count),
      ),
    formatResult: (stations) => stations.map(formatCredentials).join('\n'),
  });

  const rotate = group
    .command('rotate-credentials')
    .description("replace a station's pairing code and secret, and keep its owner")
    .addArgument(serialArgument)
    .addOption(labelOption);
  setCommandAction(rotate, context, {
    runCommand: (app, command) =>
      issueWithLabels(command, () =>
        app.get(ProvisioningService).rotateCredentials(getSerial(command)),
      ),
    formatResult: formatCredentials,
  });

  const unlink = group
    .command('unlink')
    .description("remove a station's owner and devices, and hide its readings so far")
    .addArgument(serialArgument);
  setCommandAction(unlink, context, {
    runCommand: (app, command) => app.get(ProvisioningService).unlinkStation(getSerial(command)),
    formatResult: ({ serial }) => `Station ${serial} is unlinked`,
  });
}
