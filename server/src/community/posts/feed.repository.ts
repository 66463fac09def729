import { EARTH_RADIUS_M, toRadians } from '@dinfa/core';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { filterByCursor } from '../../database/keyset';
import type { Cursor } from '../../http/paging';
import { follows, posts } from '../community.tables';
import { isPublishedFor, isVisibleTo } from '../content.repository';
import { listIntersectingCells, type FeedArea } from './feed-cells';

export interface FeedSelection {
  viewerId: string | null;
  area: FeedArea | undefined;
  authorId: string | undefined;
  isFollowingOnly: boolean;
  cursor: Cursor | undefined;
  limit: number;
}

/** The haversine formula, solved for its inner term so that no row needs `asin` or `sqrt`. */
function isInArea({ center, radiusM }: FeedArea): SQL {
  const maxHaversine = Math.sin(radiusM / EARTH_RADIUS_M / 2) ** 2;
  return sql`sin(radians(${posts.lat} - ${center.lat}) / 2) ^ 2
    + ${Math.cos(toRadians(center.lat))} * cos(radians(${posts.lat}))
      * sin(radians(${posts.lon} - ${center.lon}) / 2) ^ 2 <= ${maxHaversine}`;
}

function selectNewest(condition: SQL | undefined, limit: number): SQL {
  return sql`(select id, created_at from ${posts} where ${condition}
    order by created_at desc, id desc limit ${limit})`;
}

/** Reads one short index range for each element of `keys`, however many posts that key has. */
function selectNewestPerKey(
  { column, keys }: { column: PgColumn; keys: SQL },
  condition: SQL | undefined,
  limit: number,
): SQL {
  return sql`select newest.* from unnest(${keys}) as keys(key)
    cross join lateral ${selectNewest(and(sql`${column} = keys.key`, condition), limit)} as newest`;
}

function isAmongNewest(candidateQueries: SQL[], limit: number): SQL {
  return sql`${posts.id} = any(array(
    select id from (${sql.join(candidateQueries, sql` union all `)}) as candidates
    order by created_at desc, id desc limit ${limit}))`;
}

/** Returns the condition on `posts` for one feed page, in the form that suits the narrowest index. */
export function matchFeedPage(selection: FeedSelection): SQL | undefined {
  const { viewerId, area, authorId, isFollowingOnly, cursor, limit } = selection;
  const isAfterCursor = filterByCursor(posts, cursor);
  const isListed = and(isPublishedFor(posts, viewerId), isAfterCursor);
  const isNearby = area && isInArea(area);
  const isOwnWithoutLocation = viewerId
    ? and(eq(posts.authorId, viewerId), isNull(posts.lat))
    : undefined;
  const followedIds = sql`array(select ${follows.memberId} from ${follows} where ${follows.userId} = ${viewerId})`;

  if (authorId) {
    return and(
      eq(posts.authorId, authorId),
      isVisibleTo(posts, viewerId),
      isAfterCursor,
      isNearby && or(isNearby, isOwnWithoutLocation),
      isFollowingOnly ? sql`${posts.authorId} = any(${followedIds})` : undefined,
    );
  }
  if (isFollowingOnly) {
    const authors = { column: posts.authorId, keys: followedIds };
    return isAmongNewest([selectNewestPerKey(authors, and(isListed, isNearby), limit)], limit);
  }
  if (!area) return isListed;

  const cells = {
    column: posts.cell,
    keys: sql`${sql.param(listIntersectingCells(area))}::integer[]`,
  };
  const candidateQueries = [selectNewestPerKey(cells, and(isListed, isNearby), limit)];
  if (isOwnWithoutLocation)
    candidateQueries.push(selectNewest(and(isListed, isOwnWithoutLocation), limit));
  return isAmongNewest(candidateQueries, limit);
}
