export * from './descriptions';
export * from './history';
export * from './matching';
export * from './schemas';
export * from './thresholds';
