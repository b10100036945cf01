import { ApiError } from '../http/errors.js';
import { holderOf } from './tokens.js';

export const bearerToken = (req) => req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Sets `req.user`. Where a token is optional, a lapsed one reads as a stranger, since reading needs none. */
export const authenticate = (db, access) => async (req, res, next) => {
  const token = bearerToken(req);
  req.user = token && (await holderOf(db, token));
  if (!req.user && access !== 'optional') throw new ApiError(401, 'signInRequired', 'Sign in to do this');
  if (access === 'admin' && req.user.role !== 'admin') {
    throw new ApiError(403, 'adminOnly', 'Only administrators can do this');
  }
  next();
};
