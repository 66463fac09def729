import { gunzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A JSON body that was compressed once and is sent many times. */
export interface EncodedJson {
  gzipBody: Buffer;
  etag: string;
}

export function sendEncodedJson(reply: FastifyReply, { gzipBody, etag }: EncodedJson): void {
  const { headers } = reply.request;
  reply.headers({ etag, vary: 'accept-encoding', 'cache-control': 'private, no-cache' });
  if (headers['if-none-match'] === etag) {
    reply.status(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (headers['accept-encoding']?.includes('gzip')) {
    reply.header('content-encoding', 'gzip').send(gzipBody);
  } else {
    reply.send(gunzipSync(gzipBody));
  }
}
