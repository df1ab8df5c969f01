import { PROBLEM_STATUS, ProblemError, type Problem } from '@milestones/protocol/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function problemOf(error: FastifyError | ProblemError, request: FastifyRequest): Problem {
  if (error instanceof ProblemError) return error.problem;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return {
      code: 'too_large',
      message: `The body is over the limit of ${request.routeOptions.bodyLimit} bytes.`,
    };
  }
  if (statusCode === 415) {
    return {
      code: 'unsupported_type',
      message: 'Send application/json, or image/jpeg for a thumbnail, either plain or gzipped.',
    };
  }
  if (statusCode < 500) return { code: 'invalid_request', message };
  return { code: 'internal', message: 'The server ran into a problem. Try again later.' };
}

export function sendProblem(reply: FastifyReply, problem: Problem): FastifyReply {
  if (problem.code === 'rate_limited') reply.header('Retry-After', problem.retryAfterSeconds);
  if (problem.code === 'unauthorized') reply.header('WWW-Authenticate', 'Bearer');
  return reply.code(PROBLEM_STATUS[problem.code]).send(problem);
}
