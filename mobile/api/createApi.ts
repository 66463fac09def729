import { createAccountsApi, type AccountsApi } from './accounts';
import { createAlertsApi, type AlertsApi } from './alerts';
import { createCommunityApi, type CommunityApi } from './community';
import { createForecastApi, type ForecastApi } from './forecast';
import { HttpClient, type Credentials } from './httpClient';
import { createMeasurementsApi, type MeasurementsApi } from './measurements';
import { createPlotsApi, type PlotsApi } from './plots';
import { createPurchasesApi, type PurchasesApi } from './purchases';
import { createSatelliteApi, type SatelliteApi } from './satellite';
import { createStationsApi, type StationsApi } from './stations';

export interface Api {
  accounts: AccountsApi;
  alerts: AlertsApi;
  forecast: ForecastApi;
  plots: PlotsApi;
  stations: StationsApi;
  community: CommunityApi;
  satellite: SatelliteApi;
  measurements: MeasurementsApi;
  purchases: PurchasesApi;
}

/** Creates a client for one session, or for a guest when `credentials` is null. */
export function createApi(apiUrl: string, credentials: Credentials | null): Api {
  const http = new HttpClient(apiUrl.replace(/\/+$/, ''), credentials);
  return {
    accounts: createAccountsApi(http),
    alerts: createAlertsApi(http),
    forecast: createForecastApi(http),
    plots: createPlotsApi(http),
    stations: createStationsApi(http),
    community: createCommunityApi(http),
    satellite: createSatelliteApi(http),
    measurements: createMeasurementsApi(http),
    purchases: createPurchasesApi(http),
  };
}
