import { create as createAxios } from 'axios';
import { Failure } from './failure.js';

const TIMEOUT_MS = 15_000;
const CODES_WITHOUT_ANSWER = { ERR_CANCELED: 'cancelled', ETIMEDOUT: 'timeout' };

// The axios error is left behind: it holds the token and the user's text.
function toFailure({ response, code }) {
  if (!response) return new Failure(CODES_WITHOUT_ANSWER[code] ?? 'offline');
  const body = response.data?.error ? response.data : {};
  return new Failure(body.error ?? 'server_error', { status: response.status, body });
}

/** `request(method, path, {body, params, signal})` resolves with the JSON answer or throws a Failure. */
export function createHttpClient({ baseURL, getHeaders, token, onUnauthorized }) {
  let axios;
  let closed = false;

  async function request(method, url, { body, params, signal } = {}) {
    if (closed) throw new Failure('cancelled');
    // Made on the first call, since a launch needs no network.
    axios ??= createAxios({
      baseURL,
      timeout: TIMEOUT_MS,
      responseType: 'json',
      // A Wi-Fi portal's page must fail, not pass for an answer.
      transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    });
    const headers = { ...getHeaders?.(), ...(token && { Authorization: `Bearer ${token}` }) };
    const outcome = await axios
      .request({ url, method, params, signal, headers, data: body })
      .catch(toFailure);

    if (closed) throw new Failure('cancelled');
    if (!(outcome instanceof Failure)) return outcome.data;
    if (outcome.status === 401) onUnauthorized?.(outcome);
    throw outcome;
  }

  return {
    request,
    close() {
      closed = true;
    },
  };
}
