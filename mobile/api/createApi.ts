import { createAccountsApi, type AccountsApi } from './accounts';
import { createForecastApi, type ForecastApi } from './forecast';
import { HttpClient, type Credentials } from './httpClient';
import { createPlotsApi, type PlotsApi } from './plots';

export interface Api {
  accounts: AccountsApi;
  forecast: ForecastApi;
  plots: PlotsApi;
}

/** Creates a client for one session, or for a guest when `credentials` is null. */
export function createApi(apiUrl: string, credentials: Credentials | null): Api {
  const http = new HttpClient(apiUrl.replace(/\/+$/, ''), credentials);
  return {
    accounts: createAccountsApi(http),
    forecast: createForecastApi(http),
    plots: createPlotsApi(http),
  };
}
