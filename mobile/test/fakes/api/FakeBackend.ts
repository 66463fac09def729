import type { Api } from '../../../api/createApi';
import { ApiError, NetworkError } from '../../../api/errors';
import type { Credentials } from '../../../api/httpClient';
import type { FakeNetwork } from '../FakeNetwork';
import { FakeAccounts } from './FakeAccounts';
import { FakeAlerts } from './FakeAlerts';
import { FakeCommunity } from './FakeCommunity';
import { FakeForecast } from './FakeForecast';
import { FakeMeasurements } from './FakeMeasurements';
import { FakePlots } from './FakePlots';
import { FakePurchases } from './FakePurchases';
import { FakeSatellite } from './FakeSatellite';
import { FakeStations } from './FakeStations';

function mapValues(object: object, mapValue: (value: any, key: string) => unknown) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** An in-memory stand-in for the server, behind the API client's interface. */
export class FakeBackend {
  readonly accounts = new FakeAccounts();
  readonly alerts = new FakeAlerts();
  readonly forecast = new FakeForecast();
  readonly plots = new FakePlots();
  readonly purchases = new FakePurchases();
  readonly stations = new FakeStations(this.purchases);
  readonly community = new FakeCommunity(this.accounts);
  readonly satellite = new FakeSatellite();
  readonly measurements = new FakeMeasurements();

  /** The names of the API methods that reached the backend, in order. */
  readonly calls: string[] = [];
  /** Errors to throw, by API method name. */
  readonly failures: Record<string, Error | undefined> = {};
  /** Applies each request and then fails it, as when a response is lost. */
  isLosingResponses = false;

  constructor(private readonly network: FakeNetwork) {}

  createApi = (credentials: Credentials | null): Api => {
    const userId = this.accounts.userIdsByToken.get(credentials?.token);
    const api: Api = {
      accounts: this.accounts.createApi(userId, credentials?.token),
      alerts: this.alerts.createApi(),
      forecast: this.forecast.createApi(),
      plots: this.plots.createApi(userId),
      stations: this.stations.createApi(userId),
      community: this.community.createApi(userId),
      purchases: this.purchases.createApi(userId),
      satellite: this.satellite.createApi(),
      measurements: this.measurements.createApi(userId),
    };
    return mapValues(api, (methods) =>
      mapValues(
        methods,
        (method, name) =>
          (...args) =>
            this.handleCall(name, credentials, () => method(...args)),
      ),
    );
  };

  countCalls(methodName: string) {
    return this.calls.filter((name) => name === methodName).length;
  }

  private async handleCall(
    name: string,
    credentials: Credentials | null,
    runMethod: () => unknown,
  ) {
    if (!this.network.isOnline) throw new NetworkError('FakeNetwork is offline');
    this.calls.push(name);
    if (this.failures[name]) throw this.failures[name];
    if (credentials && !this.accounts.userIdsByToken.has(credentials.token)) {
      await Promise.resolve().then(credentials.onRejected);
      throw new ApiError(401, 'unauthorized', 'The token is unknown');
    }
    const result = await runMethod();
    if (this.isLosingResponses) throw new NetworkError('The response was lost');
    return result === undefined ? undefined : JSON.parse(JSON.stringify(result));
  }
}
