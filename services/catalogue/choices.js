// What the student has chosen in the Electives tab. It stays on the device.
import * as v from 'valibot';
import { SORTS } from '@/domain/electives/order';
import { createStore } from '@/services/storage/createStore';

const ids = v.array(v.string());
const [limit, choices] = [v.nullish(v.number()), v.optional(v.array(v.union([v.string(), v.number()])))];

const filtersSchema = v.looseObject({
  ...v.entriesFromList(['minGrading', 'minOverall', 'maxWorkload'], limit),
  ...v.entriesFromList(['assessment', 'credit', 'department', 'category', 'weekday', 'timeOfDay'], choices),
});

export const useChoices = createStore({
  name: 'electives',
  // `notToReview` holds the courses that the student removed from "Review a course you took".
  initial: { filters: {}, sort: SORTS[0], shortlist: [], notToReview: [] },
  schema: v.object({ filters: filtersSchema, sort: v.picklist(SORTS), shortlist: ids, notToReview: ids }),
});

/** A value of undefined turns the filter off. */
export const setFilter = (name, value) =>
  useChoices.setState(({ filters }) => ({ filters: { ...filters, [name]: value } }));

export const clearFilters = () => useChoices.setState({ filters: {} });

export const setSort = (sort) => useChoices.setState({ sort });

const toggleIn = (list) => (id) =>
  useChoices.setState((state) => ({
    [list]: state[list].includes(id) ? state[list].filter((other) => other !== id) : [...state[list], id],
  }));

export const toggleShortlisted = toggleIn('shortlist');

export const toggleNotToReview = toggleIn('notToReview');
