import type { Tokens } from '@milestones/protocol/api/auth';
import type { TestServer } from './test-server';

export interface Answer<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

/** `request` is a method and a path. A body is sent as JSON, unless it is bytes already. */
export type Call = <Body>(
  request: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Answer<Body>>;

/** Plain HTTP, as curl would speak it: none of the app's client is involved. */
export function caller(url: string, sessionToken?: string): Call {
  return async <Body>(request: string, body?: unknown, headers?: Record<string, string>) => {
    const [method, path] = request.split(' ');
    const isBytes = ArrayBuffer.isView(body);
    const response = await fetch(url + path, {
      method,
      body: isBytes ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': isBytes ? 'image/jpeg' : 'application/json' }),
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const content: unknown = isJson
      ? JSON.parse(await response.text())
      : new Uint8Array(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: content as Body };
  };
}

let addresses = 0;

export const newEmail = (): string => `traveller${++addresses}@example.test`;

export async function signInOverHttp(
  { url, inbox }: Pick<TestServer, 'url' | 'inbox'>,
  email = newEmail(),
): Promise<Tokens & { email: string; call: Call }> {
  await caller(url)('POST /auth/request-code', { email });
  const { body } = await caller(url)<Tokens>('POST /auth/verify-code', { email, code: inbox.codeFor(email) });
  return { ...body, email, call: caller(url, body.sessionToken) };
}
