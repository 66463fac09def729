export * from './limits';
export * from './media';
export * from './schemas';
export * from './text';
