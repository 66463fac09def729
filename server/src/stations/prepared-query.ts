/** A Drizzle query that is built once, and that PostgreSQL parses once per connection. */
export interface PreparedQuery<Result> {
  execute: (placeholderValues: Record<string, unknown>) => Promise<Result>;
}
