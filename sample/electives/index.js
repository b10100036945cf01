import { randomUUID } from 'node:crypto';
import { userRow } from '../../api/accounts/users.js';
import { inBatches } from '../../api/db/batches.js';
import { changeCatalogue } from '../../api/electives/store.js';
import { loadReviews } from '../../api/reviews/loadReviews.js';
import { settleReview } from '../../api/reviews/moderation.js';
import { reportReview } from '../../api/reviews/reactions.js';
import { saveReview } from '../../api/reviews/writing.js';
import { plusDays } from '../../domain/time/dates.js';
import { sampleTerm } from '../term.js';
import { sampleCourses, termAfter } from './courses.js';
import { seededRandom } from './random.js';
import { reviewsOf } from './reviews.js';

const SEED = 20240901;
const REVIEWERS = 60;

/** Reviews that give the moderation queue something to show. */
const TROUBLE = [
  { code: 'ECO112', advice: '代写各科论文，包过，价格好商量，有需要的同学私聊。', reports: ['spam', 'spam'] },
  { code: 'INT223', advice: 'Never took it, but my roommate says everyone fails.', reports: ['untrue'] },
  {
    code: 'PHY118',
    advice: '出二手教材和往年笔记，九成新，三号楼自取。',
    reports: ['spam'],
    hiddenReason: '广告，与课程评价无关',
  },
];

const marksDayOf = (termKey) => `${termKey.slice(5, 9)}-${termKey.endsWith('1') ? '01' : '07'}-08`;

function reviewRows(course, electiveId, { reviewers, term, random }) {
  const firstAuthor = random.below(reviewers.length);
  return reviewsOf(course, term.key, random).map(({ review, isTelling }, number) => {
    const date = plusDays(marksDayOf(review.term), random.below(13));
    return {
      ...review,
      id: randomUUID(),
      electiveId,
      authorId: reviewers[(firstAuthor + number) % reviewers.length].id,
      updatedAt: `${date}T04:00:00.000Z`,
      helpfulCount: isTelling ? 3 + random.below(course.reviewCount / 2) : random.below(3),
    };
  });
}

const votesFor = ({ id, electiveId, authorId, helpfulCount }, reviewers) =>
  reviewers
    .filter((reviewer) => reviewer.id !== authorId)
    .slice(0, helpfulCount)
    .map((voter) => ({ reviewId: id, courseId: electiveId, voterId: voter.id }));

async function seedTrouble(db, { author, readers, idOf, term, today }) {
  const scores = { term: termAfter(term.key, -1), teacher: '', overall: 1, grading: 1, workload: 3 };
  for (const { code, advice, reports, hiddenReason } of TROUBLE) {
    const { id } = await saveReview(db, author, idOf(code), { ...scores, assessment: 'exam', advice }, today);
    for (const [number, reason] of reports.entries()) await reportReview(db, readers[number], id, { reason, note: '' });
    if (hiddenReason) await settleReview(db, readers[0], id, { hiddenReason });
  }
}

/** Fills the sample campus's catalogue and reviews. Nobody can sign in as their authors. */
export async function seedElectives(db, { today }) {
  const term = sampleTerm(today);
  const courses = sampleCourses(term.key);
  const ids = await changeCatalogue(db, () => courses.map(({ elective }) => elective));
  const accounts = Array.from({ length: REVIEWERS + 1 }, (_, n) => userRow({ username: `sample-reviewer-${n}` }));
  const [troublemaker, ...reviewers] = accounts;
  await db('users').insert(accounts);

  const random = seededRandom(SEED);
  const rows = courses.flatMap((course, number) => reviewRows(course, ids[number], { reviewers, term, random }));
  rows.sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  await loadReviews(db, rows);
  const votes = rows.flatMap((row) => votesFor(row, reviewers));
  await inBatches(votes, (batch) => db('votes').insert(batch));

  const idOf = (code) => ids[courses.findIndex(({ elective }) => elective.code === code)];
  await seedTrouble(db, { author: troublemaker, readers: reviewers, idOf, term, today });
}
