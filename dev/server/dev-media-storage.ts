export function createDevMediaStorage(): object {
  return {};
}
