export const ALERT_TYPES = ['storm', 'rain', 'wind', 'tempChange'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const ALERT_HORIZON_H = 48;
export const DEFAULT_TEMPERATURE_WINDOW_H = 3;
export const MAX_TEMPERATURE_WINDOW_H = 24;
/** The phone's position is stored to 0.01°, about 1 km. */
export const ALERT_LOCATION_DECIMAL_COUNT = 2;

interface ThresholdRange {
  default: number;
  min: number;
  max: number;
  presets: number[];
}

/** Units: rain probability in % for storm, mm/h for rain, km/h for wind and °C for tempChange. */
export const ALERT_THRESHOLDS: Record<AlertType, ThresholdRange> = {
  storm: { default: 0, min: 0, max: 100, presets: [0, 50, 70] },
  // Model rain is a mean over a grid cell and seldom reaches the default.
  rain: { default: 10, min: 0.1, max: 200, presets: [1, 2, 5, 10] },
  wind: { default: 40, min: 1, max: 300, presets: [20, 30, 40, 60] },
  tempChange: { default: 5, min: 1, max: 40, presets: [3, 5, 8] },
};
