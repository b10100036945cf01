// The app's one way to the backend.
import axios from 'axios';
import { announceSignInNeeded } from '@/services/account/accountEvents';
import { expireSession, useSession } from '@/services/account/session';
import { backendUrl } from '@/services/campus/backendUrl';
import { BackendError, errorInAnswer } from './errors';

const TIMEOUT_MS = 10_000;

const http = axios.create({
  baseURL: backendUrl,
  headers: { Accept: 'application/json' },
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

async function exchange({ method = 'get', path, body, headers, timeout = TIMEOUT_MS, ...options }, token) {
  const authorization = token && { Authorization: `Bearer ${token}` };
  try {
    return await http.request({
      ...options,
      method,
      url: path,
      data: body,
      timeout,
      headers: { ...headers, ...authorization },
    });
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    throw new BackendError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
}

/**
 * Gives `{status, data, headers}` or throws a BackendError.
 * An `anonymous` call carries no token, so its 401 means wrong credentials and not an ended session.
 */
async function request({ anonymous = false, ...call }) {
  const token = anonymous ? null : useSession.getState().token;
  const response = await exchange(call, token);
  const error = errorInAnswer(response);
  if (!error) return response;
  // A late answer to an earlier session says nothing about the present one.
  if (error.needsSignIn && !anonymous && token === useSession.getState().token) {
    expireSession();
    announceSignInNeeded();
  }
  throw error;
}

const dataOf = async (call) => (await request(call)).data;
const withBody = (method) => (path, body, options) => dataOf({ ...options, method, path, body });

export const backend = {
  request,
  get: (path, params, options) => dataOf({ ...options, path, params }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};
