export * from './accounts';
export * from './common';
export * from './forecast';
export * from './geometry';
export * from './plots';
