export * from './conditions';
export * from './days';
export * from './hours';
export * from './limits';
export * from './placeKey';
export * from './schemas';
