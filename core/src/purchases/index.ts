export * from './limits';
export * from './productState';
export * from './schemas';
