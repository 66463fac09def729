import type { HttpClient } from './httpClient';

export type CommunityApi = object;

export const createCommunityApi: (http: HttpClient) => CommunityApi = () => ({});
