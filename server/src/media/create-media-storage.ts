import type { Config } from '../config';

export const createMediaStorage: (config: Config) => object = () => ({});
