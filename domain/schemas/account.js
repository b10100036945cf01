import * as v from 'valibot';
import { typedCode } from './codes.js';
import { instant, requiredText, wholeNumber } from './fields.js';
import { say } from './validate.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_USERNAME_LENGTH = 64;
const MAX_INVITE_USES = 100_000;

/** Names that differ only in letter case or width are one name. */
export const usernameKey = (username) => username.normalize('NFKC').toLowerCase();

const username = requiredText(MAX_USERNAME_LENGTH);
const password = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PASSWORD_LENGTH));
const newPassword = v.pipe(password, v.minLength(MIN_PASSWORD_LENGTH));

export const newAccountSchema = v.object({
  username: v.pipe(
    username,
    v.minLength(2),
    v.regex(/^[\p{L}\p{N}._@-]+$/u, say('Use only letters, digits and . _ - @')),
  ),
  password: newPassword,
});

export const signUpSchema = v.object({ ...newAccountSchema.entries, inviteCode: typedCode });

export const signInSchema = v.object({ username, password });

export const recoverySchema = v.object({ username, recoveryCode: typedCode, newPassword });

export const passwordProofSchema = v.object({ currentPassword: password });

export const passwordChangeSchema = v.object({ ...passwordProofSchema.entries, newPassword });

/** A token's SHA-256, in hexadecimal. */
export const revocationSchema = v.object({ tokenHash: v.pipe(v.string(), v.hash(['sha256'])) });

export const preferencesSchema = v.object({ lectureAlerts: v.boolean() });

export const inviteSchema = v.object({ maxUses: wholeNumber(1, MAX_INVITE_USES), expiresAt: v.nullish(instant) });
