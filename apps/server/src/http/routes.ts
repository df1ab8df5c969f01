import { ENDPOINTS, jpegSchema, type Endpoint, type EndpointName } from '@milestones/protocol/api/endpoints';
import { API_LIMITS } from '@milestones/protocol/api/limits';
import { ProblemError } from '@milestones/protocol/api/problem';
import { uncheckedPushSchema } from '@milestones/protocol/api/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { z } from 'zod';
import { authenticate } from '../auth/sessions';
import type { Context } from '../context';
import { explain } from '../explain';
import { HANDLERS } from './handlers';

const BODY_BYTES: Partial<Record<EndpointName, number>> = {
  push: API_LIMITS.pushBytes,
  putThumbnail: API_LIMITS.thumbnailBytes,
};

function check(
  schema: z.ZodType | undefined,
  request: FastifyRequest,
  part: 'params' | 'query' | 'body',
): unknown {
  const parsed = schema?.safeParse(request[part] ?? {});
  if (parsed?.error)
    throw new ProblemError({ code: 'invalid_request', message: explain(parsed.error, part) });
  return parsed?.data;
}

/** One subscriber has a whole /64 of IPv6 addresses, and counts as one. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function addRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('userId', null);

  for (const [name, endpoint] of Object.entries(ENDPOINTS) as [EndpointName, Endpoint][]) {
    // `HANDLERS` is typed from the same table, which the compiler cannot follow through a loop.
    const handle = HANDLERS[name] as (context: Context, call: unknown) => Promise<unknown>;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: BODY_BYTES[name] ?? API_LIMITS.otherBodyBytes,
      // Before the body is read, so that a stranger cannot make the server inflate or parse a large one.
      async onRequest(request) {
        if (!endpoint.signedIn) return;
        request.setDecorator('userId', await authenticate(context, request.headers.authorization));
      },
      async handler(request, reply) {
        const result = await handle(context, {
          ...(endpoint.signedIn
            ? { userId: request.getDecorator('userId') }
            : { network: networkOf(request.ip) }),
          params: check(endpoint.params, request, 'params'),
          query: check(endpoint.query, request, 'query'),
          body: check(name === 'push' ? uncheckedPushSchema : endpoint.body, request, 'body'),
        });
        if (endpoint.reply === jpegSchema) reply.type('image/jpeg');
        return result;
      },
    });
  }
}
