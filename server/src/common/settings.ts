export abstract class Settings {
  abstract readonly databaseUrl: string;
  /** The address at which phones reach this server, without a trailing slash. */
  abstract readonly publicUrl: string;
  /** Addresses whose `X-Forwarded-For` header is believed. */
  abstract readonly trustedProxies: string[];
  abstract readonly forecastGridDeg: number;
}
