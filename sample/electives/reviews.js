import { MAX_SCORE, SCORES } from '../../domain/schemas/review.js';
import { termAfter } from './courses.js';
import { PHRASES } from './phrases.js';

const SPREAD = 0.9;
const PAST_TERMS = 4;
/** A Chinese-taught course has an exchange student's review now and then. */
const ENGLISH_SHARE = 0.2;

/** A whole score near `mean`, which may be a fraction. */
export function scoreNear(mean, random) {
  const drawn = mean + (random.next() - random.next()) * SPREAD + random.next() - 0.5;
  return Math.min(MAX_SCORE, Math.max(1, Math.round(drawn)));
}

/** Advice that agrees with a review's scores and assessment, after the `remark` on its course if there is one. */
export function adviceFor(review, { language, remark }, random) {
  const phrases = PHRASES[language];
  const onScore = (score) => random.pick(phrases[score][Math.sign(review[score] - 3) + 1]);
  const asides = [onScore('workload'), random.pick(phrases.assessment[review.assessment])];
  const [teaching, grading] = [onScore('overall'), onScore('grading')];
  const rest = asides.filter(() => random.chance(0.55));
  const sentences = [remark, teaching, ...(random.chance(0.5) ? [...rest, grading] : [grading, ...rest])];
  return sentences.filter(Boolean).join(language === 'en' ? ' ' : '');
}

/** A course's reviews. The first ones carry its remarks, and are the telling ones. */
export function reviewsOf(course, termKey, random) {
  return Array.from({ length: course.reviewCount }, (_, number) => {
    const { teacher, scores } = course.sections[number % course.sections.length];
    const remark = course.remarks[number];
    const termsAgo = (course.elective.archived ? 2 : 1) + random.below(PAST_TERMS);
    const review = {
      ...Object.fromEntries(SCORES.map((score) => [score, scoreNear(scores[score], random)])),
      term: termAfter(termKey, -termsAgo),
      teacher: remark || random.chance(0.85) ? teacher : '',
      assessment: remark || random.chance(0.88) ? course.reported : 'mixed',
    };
    const language = course.inEnglish || (!remark && random.chance(ENGLISH_SHARE)) ? 'en' : 'zh';
    const advice = adviceFor(review, { language, remark }, random);
    return { review: { ...review, advice }, isTelling: Boolean(remark) };
  });
}
