/**
 * A crash report is built from an allow-list, never by scrubbing: no pattern can tell a place name or a note from
 * the rest of a message. So an error's own words stay behind. What leaves is its class, its code, one phrase from
 * the table below, and where in our code it happened.
 */

export const ROLLBAR_URL = 'https://api.rollbar.com/api/1/item/';

export interface CrashContext {
  environment: string;
  platform: 'ios' | 'android' | 'node';
  version: string;
}

interface Frame {
  filename: string;
  lineno: number;
  colno: number;
  method: string;
}

interface Trace {
  exception: { class: string; message: string };
  /** The most recent call last. */
  frames: Frame[];
}

/** An item of Rollbar's API. */
export interface CrashReport {
  data: {
    environment: string;
    platform: string;
    code_version: string;
    language: 'javascript';
    level: 'error';
    /** The error, then its causes. */
    body: { trace_chain: Trace[] };
  };
}

const MAX_FRAMES = 50;
const MAX_CAUSES = 4;
const MAX_LINE_LENGTH = 1000;

const KNOWN_PHRASES = [
  'database or disk is full',
  'database disk image is malformed',
  'database is locked',
  'file is not a database',
  'unable to open database file',
  'disk I/O error',
  'constraint failed',
  'no such table',
  'no such column',
  'syntax error',
  'Cannot read propert',
  'Cannot set propert',
  'is not a function',
  'is not iterable',
  'is not defined',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Invalid time value',
  'Invalid time zone',
  'out of memory',
  'fetch failed',
  'timed out',
];

const CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** Codes of Node, Expo, Fastify and SQLite, and PostgreSQL's five characters. */
const CODE = /^((ERR|FST|SQLITE)_[A-Z_]{1,60}|E[A-Z]{3,15}|[0-9FHPX][0-9A-Z]{2}\d[0-9A-Z])$/;
/** A frame of V8 or Hermes. Of its address only the file's name is kept: a folder can hold a user's name. */
const FRAME =
  /^ {4}at (?:async )?(?:(?:new )?([\w$.<>?]+)(?: \[as \w+\])? \()?(?:address at )?(?:.*[/\\])?([\w.-]+\.(?:[cm]?[jt]sx?|(?:js)?bundle|hbc)):(\d+):(\d+)\)?$/;

function framesOf({ stack, message }: Error): Frame[] {
  // A stack begins with the message, whose lines can look like frames.
  const lines = (stack ?? '').replace(message, '').split('\n').slice(1);
  return lines
    .map((line) => (line.length <= MAX_LINE_LENGTH ? FRAME.exec(line) : null))
    .filter((match) => match !== null)
    .slice(0, MAX_FRAMES)
    .map(([, method = 'anonymous', filename, line, column]) => ({
      filename,
      lineno: Number(line),
      colno: Number(column),
      method,
    }))
    .reverse();
}

function traceOf(error: Error & { code?: unknown }): Trace {
  const code = typeof error.code === 'string' && CODE.test(error.code) ? error.code : null;
  const phrase = KNOWN_PHRASES.find((known) => error.message.includes(known));
  return {
    exception: {
      class: CLASS.test(error.name) ? error.name : 'Error',
      message: [code, phrase].filter(Boolean).join(': ') || 'Message withheld',
    },
    frames: framesOf(error),
  };
}

// Errors of a native module or another realm fail `instanceof`.
const isError = (value: unknown): value is Error =>
  typeof value === 'object' &&
  value !== null &&
  typeof (value as Error).message === 'string' &&
  typeof ((value as Error).stack ?? '') === 'string';

export function buildCrashReport(error: unknown, context: CrashContext): CrashReport {
  const chain: Trace[] = [];
  for (let link = error; isError(link) && chain.length <= MAX_CAUSES; link = link.cause) {
    chain.push(traceOf(link));
  }
  if (chain.length === 0) {
    chain.push({ exception: { class: 'Error', message: `Thrown ${typeof error}` }, frames: [] });
  }
  return {
    data: {
      environment: context.environment,
      platform: context.platform,
      code_version: context.version,
      language: 'javascript',
      level: 'error',
      body: { trace_chain: chain },
    },
  };
}

/** The request that posts a report to `ROLLBAR_URL`. */
export const crashRequest = (token: string, report: CrashReport): RequestInit => ({
  method: 'POST',
  headers: { 'Content-Type': 'application/json', 'X-Rollbar-Access-Token': token },
  body: JSON.stringify(report),
});
