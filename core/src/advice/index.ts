export * from './drying';
export * from './fertilising';
export * from './spraying';
export * from './thresholds';
export * from './watering';
