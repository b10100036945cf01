import { useEffect, useState } from 'react';
import { reviewSchema } from '@/domain/schemas/review';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { discardReviewDraft, readReviewDraft, saveReviewDraft } from '@/services/reviews/ownReview';

const BLANK = { term: null, teacher: '', overall: null, grading: null, workload: null, assessment: null, advice: '' };
const FIELDS = Object.keys(BLANK);

const valuesOf = (review) => Object.fromEntries(FIELDS.map((name) => [name, review?.[name] ?? BLANK[name]]));

/**
 * A form that opens on the newest version of the user's review, else on the `taken` term and teacher, and saves each
 * change as a draft. `startOver` drops the draft.
 */
export function useReviewForm(elective, { draft, waiting, published }, taken) {
  const base = waiting ?? published ?? taken;
  const form = useSchemaForm(reviewSchema, valuesOf(draft?.review ?? base));

  useEffect(() => {
    const untouched = valuesOf(base);
    const { unsubscribe } = form.watch((values, { type }) => {
      if (type !== 'change') return;
      if (FIELDS.every((name) => values[name] === untouched[name])) discardReviewDraft(elective.id);
      else saveReviewDraft(elective, valuesOf(values));
    });
    return unsubscribe;
  }, [form, elective, base]);

  // The published review can arrive after the form has opened. It never replaces anything newer.
  const [opensOnWaiting] = useState(Boolean(waiting));
  useEffect(() => {
    if (published && !opensOnWaiting && !readReviewDraft(elective.id)) form.reset(valuesOf(published));
  }, [form, elective.id, published, opensOnWaiting]);

  function startOver() {
    discardReviewDraft(elective.id);
    form.reset(valuesOf(base));
  }

  return { form, startOver };
}
