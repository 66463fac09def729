import type { SeedContext } from '.';

export const seedStations: (context: SeedContext) => Promise<void> = async () => {};
