export * from './files/boundary';
export * from './files/exportGeometry';
export * from './files/parseBoundaryFile';
export * from './loops';
export * from './measurementFields';
export * from './schemas';
export * from './soil';
export * from './survey';
