import {
  passwordChangeSchema,
  passwordProofSchema,
  preferencesSchema,
  recoverySchema,
  revocationSchema,
  signInSchema,
  signUpSchema,
} from '../../domain/schemas/account.js';
import * as shapes from '../http/shapes.js';
import { bearerToken } from './authenticate.js';
import { changePassword, recover, renewRecoveryCode, signIn, signUp } from './credentials.js';
import { deleteAccount } from './deleteAccount.js';
import { revokeByHash, revokeToken } from './tokens.js';
import { presentUser } from './users.js';

// By name first: someone who is already locked out must not use up the allowance of everyone at the address.
const GUESS_LIMITS = ['failuresByName', 'failuresByAddress'];

export const accountRoutes = ({ db }) => [
  {
    method: 'post',
    path: '/auth/signup',
    summary: 'Make an account with an invitation code',
    access: 'public',
    body: signUpSchema,
    limits: GUESS_LIMITS,
    status: 201,
    answer: shapes.signUp,
    handle: ({ body }) => signUp(db, body),
  },
  {
    method: 'post',
    path: '/auth/signin',
    summary: 'Get a token',
    access: 'public',
    body: signInSchema,
    limits: GUESS_LIMITS,
    answer: shapes.signIn,
    handle: ({ body }) => signIn(db, body),
  },
  {
    method: 'post',
    path: '/auth/recover',
    summary: 'Set a new password with the recovery code',
    access: 'public',
    body: recoverySchema,
    limits: GUESS_LIMITS,
    answer: shapes.signUp,
    handle: ({ body }) => recover(db, body),
  },
  {
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke this token',
    access: 'user',
    async handle(input, req) {
      await revokeToken(db, bearerToken(req));
    },
  },
  {
    method: 'post',
    path: '/auth/revoke',
    summary: 'Revoke a token by its hash, after signing out offline',
    access: 'public',
    body: revocationSchema,
    async handle({ body }) {
      await revokeByHash(db, body.tokenHash);
    },
  },
  {
    method: 'get',
    path: '/account',
    summary: 'The signed-in user',
    access: 'user',
    answer: shapes.user,
    handle: ({ user }) => presentUser(user),
  },
  {
    method: 'patch',
    path: '/account',
    summary: "Record the user's choice about lecture alerts",
    access: 'user',
    body: preferencesSchema,
    answer: shapes.user,
    async handle({ user, body }) {
      await db('users').where({ id: user.id }).update(body);
      return presentUser({ ...user, ...body });
    },
  },
  {
    method: 'post',
    path: '/account/password',
    summary: 'Change the password and sign out other devices',
    access: 'user',
    body: passwordChangeSchema,
    limits: GUESS_LIMITS,
    handle: ({ user, body }, req) => changePassword(db, user, bearerToken(req), body),
  },
  {
    method: 'post',
    path: '/account/recovery-code',
    summary: 'Replace the recovery code',
    access: 'user',
    body: passwordProofSchema,
    limits: GUESS_LIMITS,
    answer: shapes.only('recoveryCode'),
    handle: ({ user, body }) => renewRecoveryCode(db, user, body),
  },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all that it made',
    access: 'user',
    handle: ({ user }) => deleteAccount(db, user.id),
  },
];
