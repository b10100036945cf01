// Invitation, recovery and share codes are read aloud and copied by hand.
import * as v from 'valibot';
import { text } from './fields.js';

/** No 0 and O, no 1, I and L, and no U beside V. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code as it is stored, from any letter case, width, spacing or hyphenation. */
export const plainCode = (typed) => typed.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '');

export const typedCode = v.pipe(text(64), v.transform(plainCode), v.nonEmpty());
