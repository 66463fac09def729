import type { SeedContext } from '.';

export const seedCommunity: (context: SeedContext) => Promise<void> = async () => {};
