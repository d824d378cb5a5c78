import type { Schemas } from '@/data/remote/Schemas';

type Change = Schemas['Change'];

export type ApiSession = { baseUrl: string; token: string; userId: string };

const MAX_PUSH_RECORDS = 1000;

export async function signUp(
  baseUrl: string,
  credentials: Schemas['SignUpRequest'],
): Promise<ApiSession> {
  const response = await postJson<Schemas['AuthResponse']>(`${baseUrl}/auth/signup`, credentials);
  return { baseUrl, token: response.token, userId: response.user.id };
}

export function postSync(
  session: ApiSession,
  request: Schemas['SyncRequest'],
): Promise<Schemas['SyncResponse']> {
  return postJson(`${session.baseUrl}/sync`, request, { Authorization: `Bearer ${session.token}` });
}

/** Pushes `changes` in batches and returns the last cursor. Throws if the server rejects one. */
export async function pushChanges(
  session: ApiSession,
  changes: Change[],
): Promise<Schemas['Cursor'] | null> {
  let cursor: Schemas['Cursor'] | null = null;
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_RECORDS) {
    const batch = changes.slice(offset, offset + MAX_PUSH_RECORDS);
    const response = await postSync(session, { cursor, changes: batch });
    const rejected = response.pushResults.find(result => result.status === 'rejected');
    if (rejected) {
      throw new Error(`The server rejected a record: ${JSON.stringify(rejected)}`);
    }
    cursor = response.cursor;
  }
  return cursor;
}

async function postJson<T>(
  url: string,
  body: object,
  headers?: Record<string, string>,
): Promise<T> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as T;
}
