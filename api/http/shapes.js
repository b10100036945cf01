// What successful answers hold. The OpenAPI document is made from these, and a test holds every route to its own.
import * as v from 'valibot';
import { ASSESSMENTS } from '../../domain/schemas/elective.js';
import { FEEDBACK_STATUSES } from '../../domain/schemas/feedback.js';
import { ARTICLE_STATUSES, NEWS_CATEGORIES } from '../../domain/schemas/news.js';
import { REPORT_REASONS, SCORES } from '../../domain/schemas/review.js';

const [text, number, flag] = [v.string(), v.number(), v.boolean()];
const [date, instant] = [v.isoDate(), v.isoTimestamp()].map((format) => v.pipe(text, format));
const assessment = v.picklist(ASSESSMENTS);

const all = (schema, names) => Object.fromEntries(names.map((name) => [name, schema]));
const texts = (...names) => all(text, names);
const numbers = (...names) => all(number, names);
const shape = (...parts) => v.object(Object.assign({}, ...parts.map((part) => part.entries ?? part)));
const many = (...parts) => v.array(shape(...parts));

export const only = (name) => shape(texts(name));
export const listOf = (item, more = {}) => shape({ items: v.array(item), nextCursor: v.nullable(text) }, more);
export const searchOf = (item) => listOf(item, numbers('total'));

export const user = shape(texts('id', 'username'), { role: v.picklist(['student', 'admin']), lectureAlerts: flag });
export const signIn = shape({ token: text, user });
export const signUp = shape(signIn, texts('recoveryCode'));
export const invite = shape(texts('code'), numbers('maxUses', 'uses'), all(instant, ['expiresAt', 'createdAt']));

const weeks = v.array(number);
const meeting = v.union([
  shape(numbers('weekday', 'startPeriod', 'endPeriod'), { weeks }),
  shape(numbers('weekday'), texts('start', 'end'), { weeks }),
]);
const courseName = shape(texts('id', 'code', 'name', 'altName'));
const elective = shape(courseName, texts('department', 'category', 'description'), {
  ...all(v.nullable(number), ['credit', 'creditMax']),
  assessment: v.nullable(assessment),
  archived: flag,
  offerings: many(texts('id', 'teacher', 'location', 'timeText'), {
    term: v.nullable(text),
    meetings: v.array(meeting),
  }),
});
const summary = shape(numbers('reviewCount', 'sumOverall', 'sumGrading', 'sumWorkload'), {
  reportedAssessment: v.nullable(assessment),
});
const averages = all(v.nullable(number), ['avgOverall', 'avgGrading', 'avgWorkload']);

export const ratedElective = shape(elective, summary, averages);
export const electiveDetail = shape(ratedElective, {
  histograms: shape(all(v.array(number), SCORES)),
  assessments: many({ assessment, count: number }),
  teachers: many({ teacher: text, reviewCount: number }, averages),
  terms: many({ term: text, reviewCount: number }, averages),
});
export const editedElective = shape(elective, { entered: v.array(text), reviewCount: number });
export const catalogue = shape({ items: many(elective, { searchKeys: v.record(text, text) }) });
export const ratings = shape({ items: many(texts('id'), summary), version: text, full: flag });
export const importReport = v.pipe(v.looseObject({}), v.description('The report that the admin console shows'));

export const review = shape(
  texts('id', 'electiveId', 'term', 'teacher', 'advice'),
  numbers(...SCORES, 'helpfulCount'),
  {
    assessment,
    status: v.picklist(['visible', 'hidden']),
    hiddenReason: v.nullable(text),
    updatedAt: instant,
  },
);
export const reviewIfAny = shape({ review: v.nullable(review) });
export const markedReview = shape(review, all(flag, ['mine', 'voted', 'reported']));
export const ownReview = shape(review, { elective: courseName });
export const moderatedReview = shape(ownReview, {
  revised: flag,
  reports: many({ reason: v.picklist(REPORT_REASONS), note: text }),
});
export const moderationQueue = listOf(moderatedReview, numbers('waiting'));
export const vote = shape({ helpfulCount: number, voted: flag });

export const article = shape(texts('id', 'title', 'body', 'source'), {
  category: v.picklist(NEWS_CATEGORIES),
  status: v.picklist(ARTICLE_STATUSES),
  imageKeys: v.array(text),
  createdAt: instant,
  publishedAt: v.nullable(instant),
});
export const withdrawal = shape({ id: text, withdrawnAt: instant });
export const shift = shape(texts('id', 'note'), {
  fromDate: date,
  toDate: v.nullable(date),
  withdrawn: flag,
  updatedAt: instant,
});
export const feedback = shape(texts('id', 'text'), { status: v.picklist(FEEDBACK_STATUSES), createdAt: instant });

export const ownShare = shape({ code: text, semesterId: v.nullable(text), updatedAt: instant });
export const sharedTimetable = shape({
  code: text,
  semester: shape({ name: text, startMonday: date, weekCount: number, bells: many(texts('start', 'end')) }),
  sessions: many(texts('name', 'type', 'location', 'teacher'), numbers('weekday', 'startPeriod', 'endPeriod'), {
    weeks,
  }),
  updatedAt: instant,
});
