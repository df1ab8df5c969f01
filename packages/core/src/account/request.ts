import {
  ENDPOINTS,
  jpegSchema,
  type Endpoint,
  type EndpointName,
  type Input,
  type Reply,
} from '@milestones/protocol/api/endpoints';
import { ProblemError, problemSchema, type Problem } from '@milestones/protocol/api/problem';
import { uncheckedPageSchema, type UncheckedPage } from '@milestones/protocol/api/sync';
import { gzipSync, strToU8 } from 'fflate';
import { z } from 'zod';
import type { Clock } from '../ports/clock';
import type { Network } from '../ports/network';
import { UnreachableError } from '../sync/backend';

const TIMEOUT_MS = 15_000;

const NOT_UNDERSTOOD: Problem = {
  code: 'unavailable',
  message: 'The app did not understand the answer. Check the server’s address, or update the app.',
};

const laterProblemSchema = z.object({ code: z.string(), message: z.string().max(300) });

export interface Target {
  serverUrl: string;
  sessionToken?: string;
  signal?: AbortSignal;
}

export type Answer<N extends EndpointName> = N extends 'pull' ? UncheckedPage : Reply<N>;

export type Request = <N extends EndpointName>(
  target: Target,
  name: N,
  input: Input<N>,
) => Promise<Answer<N>>;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | null | undefined>;
  body?: unknown;
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: Parts): string {
  const pairs = Object.entries(query).filter((pair): pair is [string, string] => Boolean(pair[1]));
  const search = pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name])) + search;
}

function encode(endpoint: Endpoint, body: unknown): { headers: Record<string, string>; body?: BodyInit } {
  if (!endpoint.body) return { headers: {} };
  if (endpoint.body === jpegSchema)
    return { headers: { 'Content-Type': 'image/jpeg' }, body: body as BodyInit };
  return {
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(strToU8(JSON.stringify(body)), { level: 1, mtime: 0 }),
  };
}

async function bodyOf(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (response.ok && endpoint.reply === jpegSchema) return new Uint8Array(await response.arrayBuffer());
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch {
    // The page of a proxy or a hotel's Wi-Fi.
    return null;
  }
}

function failureOf(status: number, body: unknown): Error {
  const problem = problemSchema.safeParse(body).data;
  if (problem) return new ProblemError(problem);
  if (status === 413)
    return new ProblemError({ code: 'too_large', message: 'It is too large for the server.' });
  if (status >= 500) return new UnreachableError();
  // A newer server may have more codes, and its words for them still serve.
  const { message } = laterProblemSchema.safeParse(body).data ?? NOT_UNDERSTOOD;
  return new ProblemError({ code: 'unavailable', message });
}

export function createRequest({ network, clock }: { network: Network; clock: Clock }): Request {
  /** The timeout covers the reply's body too. */
  async function send(target: Target, endpoint: Endpoint, parts: Parts): Promise<[Response, unknown]> {
    const { serverUrl, sessionToken, signal } = target;
    if (signal?.aborted) throw new UnreachableError();
    const { headers, body } = encode(endpoint, parts.body);
    if (sessionToken) headers.Authorization = `Bearer ${sessionToken}`;

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const cancelTimeout = clock.after(TIMEOUT_MS, abort);
    signal?.addEventListener('abort', abort);
    try {
      const response = await network.fetch(serverUrl + pathOf(endpoint, parts), {
        method: endpoint.method,
        headers,
        body,
        // A redirect could carry a token, or the history itself, to another server.
        redirect: 'error',
        credentials: 'omit',
        signal: controller.signal,
      });
      return [response, await bodyOf(endpoint, response)];
    } catch (cause) {
      throw new UnreachableError(undefined, { cause });
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  }

  return async (target, name, input) => {
    const endpoint: Endpoint = ENDPOINTS[name];
    const [response, body] = await send(target, endpoint, input);
    if (!response.ok) throw failureOf(response.status, body);
    const reply = (name === 'pull' ? uncheckedPageSchema : endpoint.reply).safeParse(body);
    if (!reply.success) throw new ProblemError(NOT_UNDERSTOOD);
    return reply.data as Answer<typeof name>;
  };
}
