import { inEnglish, validate } from '../../domain/schemas/validate.js';
import { isMissingReference, isUniqueViolation } from '../db/dialect.js';

/** A refusal that the caller is told about. `fields` maps a field's dotted path to a sentence. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

/** A refusal that a form shows at one field. */
export const refuseField = (status, code, field, sentence) =>
  new ApiError(status, code, sentence, { [field]: sentence });

export const notFound = (what) => new ApiError(404, 'notFound', `There is no such ${what}`);

export const tooManyRequests = (message, retrySeconds) =>
  Object.assign(new ApiError(429, 'tooManyRequests', message), { retrySeconds });

const MAX_FIELDS_REPORTED = 20;

/** The input as its schema outputs it, or a 400 that names the fields. */
export function checked(schema, input, options) {
  const { value, problems } = validate(schema, input, options);
  if (!problems) return value;
  const sentences = Object.entries(problems)
    .slice(0, MAX_FIELDS_REPORTED)
    .map(([field, problem]) => [field, inEnglish(problem)]);
  const message = sentences.map(([field, sentence]) => `${field || 'body'}: ${sentence}`).join('; ');
  throw new ApiError(400, 'invalid', message, Object.fromEntries(sentences));
}

function asRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'tooLarge', `The request is larger than ${error.limit} bytes`);
  }
  if (error.type === 'entity.parse.failed') return new ApiError(400, 'invalid', 'The body is not a JSON object');
  if (error.status >= 400 && error.status < 500) return new ApiError(error.status, 'invalid', error.message);
  if (isUniqueViolation(error) || isMissingReference(error)) {
    return new ApiError(409, 'conflict', 'Something else changed this at the same moment');
  }
  return null;
}

/** The one error handler. It logs a route's pattern, never its address, which can hold a code or a search. */
export const answerErrors = (log) => (error, req, res, _next) => {
  const refusal = asRefusal(error);
  if (!refusal)
    log.error({ method: req.method, route: req.route?.path, code: error.code, stack: error.stack }, 'failed');
  if (res.headersSent) return res.destroy();
  const { status, code, message, fields } = refusal ?? new ApiError(500, 'internal', 'The server could not do that');
  if (status === 429) res.set('Retry-After', refusal.retrySeconds);
  if (status === 401) res.set('WWW-Authenticate', 'Bearer');
  res.status(status).set('Cache-Control', 'no-store').json({ error: { code, message, fields } });
};
