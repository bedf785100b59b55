import { randomUUID } from 'node:crypto';

/** `request(method, path, body, headers)`, which resolves to `{status, body, headers}`. */
export const createRequest = (url, token) => async (method, path, body, headers) => {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const content = await response.text();
  const isJson = content && response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: isJson ? JSON.parse(content) : content, headers: response.headers };
};

/** Makes an account as the app does, with the mailed code. */
export async function signUpAt({ url, mailbox }, email = `${randomUUID()}@example.org`) {
  const password = 'un jour à la fois';
  const request = createRequest(url);
  await request('POST', '/auth/code', { email });
  const { status, body } = await request('POST', '/auth/password', {
    email,
    password,
    code: mailbox.lastCode(email),
    adult: true,
    storageConsent: true,
  });
  if (status !== 200) throw new Error(`Sign-up failed: ${status} ${JSON.stringify(body)}`);
  return { ...body, email, password, request: createRequest(url, body.token) };
}
