import { SECOND_MS } from '@dinfa/core';
import { LRUCache } from 'lru-cache';
import { CACHE_ENTRY_OVERHEAD_BYTES } from '../common/cache-sizes';
import type { Clock } from '../common/clock';
import { createTileKey, type TileAddress } from './tile-address';

/** A missing tile can appear later, whereas an existing one never changes. */
const MISSING_TILE_TTL_MS = 30 * SECOND_MS;

/** Resolves with null for a tile that the source does not have. */
type TileLoader = () => Promise<Buffer | null>;

interface Entry {
  bytes: Buffer | null;
}

/** An LRU cache with a byte limit. Concurrent misses share one load, and failures are not stored. */
export class TileCache {
  private readonly entries: LRUCache<string, Entry, TileLoader>;

  constructor(maxBytes: number, clock: Clock) {
    this.entries = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: ({ bytes }): number => (bytes?.length ?? 0) + CACHE_ENTRY_OVERHEAD_BYTES,
      perf: { now: (): number => clock.getNow().getTime() },
      ttlResolution: 0,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _staleEntry, { context: loadTile, options }): Promise<Entry> => {
        const bytes = await loadTile();
        if (!bytes) options.ttl = MISSING_TILE_TTL_MS;
        return { bytes };
      },
    });
  }

  findTile(key: string): Buffer | null {
    return this.entries.get(key)?.bytes ?? null;
  }

  async getTile(tile: TileAddress, loadTile: TileLoader): Promise<Buffer | null> {
    return (await this.entries.forceFetch(createTileKey(tile), { context: loadTile })).bytes;
  }
}
