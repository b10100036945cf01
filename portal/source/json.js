// A response may have any shape, so readers take its parts through these.
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';

export const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** The objects in a value that should be a list of them. */
export const recordsIn = (value) => (Array.isArray(value) ? bounded(value).filter(isRecord) : []);

/** The first of the values that is text or a number, as text. */
export function field(...values) {
  const value = values.find((one) => typeof one === 'number' || (typeof one === 'string' && one.trim()));
  return String(value ?? '').slice(0, MAX_FIELD_LENGTH);
}

/** Several fields in a line, for showing a row that could not be read. */
export const fieldsInLine = (...values) => values.map((value) => field(value)).join(' ');

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
