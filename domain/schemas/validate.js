// Forms and routes check input through `validate`, so both refuse the same things in the same words.
import * as v from 'valibot';

/** Marks an English sentence that a rule shows to users. The locales translate it by its text. */
export const say = (sentence) => sentence;

const REQUIRED = say('This is required');
const BY_ISSUE_TYPE = {
  non_empty: REQUIRED,
  min_length: say('Use at least {{limit}} characters'),
  max_length: say('Use at most {{limit}} characters'),
  min_value: say('Must be {{limit}} or more'),
  max_value: say('Must be {{limit}} or less'),
  integer: say('Enter a whole number'),
  number: say('Enter a number'),
  picklist: say('Choose one of the options'),
};

function sentenceFor(issue) {
  if (issue.input === undefined || issue.input === null) return REQUIRED;
  return BY_ISSUE_TYPE[issue.type] ?? say('This is not valid');
}

/**
 * Gives `{ value }`, or `{ problems }`, which maps a field's dotted path to `{ sentence, limit }`.
 * A rule's own message wins over the stock sentence for its kind. With `firstOnly` it stops at the first problem.
 */
export function validate(schema, input, { firstOnly = false } = {}) {
  const result = v.safeParse(schema, input, { message: sentenceFor, abortEarly: firstOnly });
  if (result.success) return { value: result.output };
  const problems = {};
  for (const issue of result.issues) {
    const limit = typeof issue.requirement === 'number' ? issue.requirement : undefined;
    problems[v.getDotPath(issue) ?? ''] ??= { sentence: issue.message, limit };
  }
  return { problems };
}

export const inEnglish = ({ sentence, limit }) => sentence.replace('{{limit}}', limit);
