import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { campusSchema } from '../../domain/schemas/campus.js';
import { decodeText } from '../../domain/text/decodeText.js';
import { checked } from '../http/errors.js';

const PACKAGED = fileURLToPath(new URL('../../campus.json', import.meta.url));

export function readCampus(file = PACKAGED) {
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  const bytes = readFileSync(file);
  try {
    return checked(campusSchema, JSON.parse(decodeText(bytes)));
  } catch (error) {
    throw new Error(`${file} does not describe a campus. ${error.message}`, { cause: error });
  }
}
