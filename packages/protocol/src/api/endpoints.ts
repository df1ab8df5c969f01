import { z } from 'zod';
import { idSchema } from '../values';
import { codeAnswerSchema, codeRequestSchema, refreshSchema, tokensSchema } from './auth';
import { pageSchema, positionSchema, pushSchema, receiptSchema, wipedSchema, wipeSchema } from './sync';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** Takes a session token, and touches only the rows of that token's user. */
  signedIn: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

/** The one body that travels as bytes instead of JSON. */
export const jpegSchema = z.custom<Uint8Array>(
  (bytes) =>
    ArrayBuffer.isView(bytes) && [0xff, 0xd8, 0xff].every((byte, at) => (bytes as Uint8Array)[at] === byte),
  'is not a JPEG image',
);

const done = z.object({});
const thumbnail = {
  path: '/photos/thumb/:photoRefId',
  signedIn: true,
  params: z.object({ photoRefId: idSchema }),
} as const;

export const thumbnailPath = (photoRefId: string): string =>
  thumbnail.path.replace(':photoRefId', photoRefId);

/** The server's routes, the app's requests and the OpenAPI document are all made from this table. */
export const ENDPOINTS = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    signedIn: false,
    reply: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Mail a sign-in code',
    signedIn: false,
    body: codeRequestSchema,
    reply: done,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Exchange a code for a session, creating the account if it is new',
    signedIn: false,
    body: codeAnswerSchema,
    reply: tokensSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    signedIn: false,
    body: refreshSchema,
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End a session',
    signedIn: false,
    body: refreshSchema,
    reply: done,
  },
  push: {
    method: 'POST',
    path: '/sync/push',
    summary: "Join fixes and marks with the account's",
    signedIn: true,
    body: pushSchema,
    reply: receiptSchema,
  },
  pull: {
    method: 'GET',
    path: '/sync/pull',
    summary: 'Read the next page of changes',
    signedIn: true,
    query: positionSchema,
    reply: pageSchema,
  },
  wipe: {
    method: 'POST',
    path: '/sync/wipe',
    summary: 'Delete all data, and keep the account',
    signedIn: true,
    body: wipeSchema,
    reply: wipedSchema,
  },
  putThumbnail: {
    ...thumbnail,
    method: 'PUT',
    summary: 'Store the thumbnail of a photo reference that has been pushed',
    body: jpegSchema,
    reply: z.object({ thumbUrl: z.string().describe("Relative to the server's address.") }),
  },
  getThumbnail: { ...thumbnail, method: 'GET', summary: 'Read a thumbnail', reply: jpegSchema },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account with its data and sessions',
    signedIn: true,
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;

type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
export type Reply<N extends EndpointName> = z.output<Endpoints[N]['reply']>;
export type Input<N extends EndpointName> = {
  [Part in keyof Endpoints[N] & ('params' | 'query' | 'body')]: z.output<Endpoints[N][Part]>;
};
