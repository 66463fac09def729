import { createBundleOptions } from '../../server/rolldown.config';

export default createBundleOptions('acceptance/server/main.ts', '.build/acceptance');
