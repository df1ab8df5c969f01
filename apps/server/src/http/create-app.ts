import { isUtf8 } from 'node:buffer';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { PROBLEM_STATUS, ProblemError } from '@milestones/protocol/api/problem';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from '../context';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { openApiDocument } from './openapi';
import { problemOf, sendProblem } from './problems';
import { addRoutes } from './routes';

export async function createApp(settings: Settings, context: Context, log: Log): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 60_000,
    frameworkErrors: (error, request, reply) => void sendProblem(reply, problemOf(error, request)),
  });
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Fastify's own would turn each letter of another encoding into U+FFFD, and the note would be stored that way.
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body: Buffer, done) => {
    if (isUtf8(body)) void parseJson(request, body.toString(), done);
    else done(new ProblemError({ code: 'invalid_request', message: 'The body is not in UTF-8.' }));
  });
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  await app.register(cors, {
    origin: settings.ALLOWED_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 3600,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    // Each chunk is a trip to another thread, and this size takes a whole push or page in one.
    zlibOptions: { level: 3, chunkSize: 128 * 1024 },
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const problem = problemOf(error, request);
    // A mail server that will not relay looks like a wrong address, so that refusal is logged too.
    if (PROBLEM_STATUS[problem.code] >= 500 || (error instanceof ProblemError && error.cause))
      log.fault(error);
    return sendProblem(reply, problem);
  });
  app.setNotFoundHandler((_, reply) =>
    sendProblem(reply, { code: 'not_found', message: 'There is no such endpoint. See /openapi.json.' }),
  );
  app.addHook('onSend', (_, reply, payload, done) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    // A connection that was busy when the shutdown began would otherwise hold it up until it timed out.
    if (!app.server.listening) reply.header('Connection', 'close');
    done(null, payload);
  });
  app.addHook('onResponse', (request, reply, done) => {
    log.request({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  addRoutes(app, context);
  let document: object | undefined;
  app.get('/openapi.json', () => (document ??= openApiDocument(manifest.version)));
  return app;
}
