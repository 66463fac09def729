export * from './arrays';
export * from './errors';
export * from './limits';
export * from './localTime';
export * from './schemas';
export * from './statistics';
export * from './time';
export * from './typedNumber';
