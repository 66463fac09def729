export * from './plotGeometry';
export * from './schemas';
