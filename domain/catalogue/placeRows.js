import { groupsOf } from '../groupBy.js';
import { say } from '../schemas/validate.js';
import { calendarOf, placeMeetings } from './datedMeetings.js';
import { sectionsOf } from './foldSections.js';

const meetingsOf = (rows) => rows.flatMap(({ offering }) => offering.meetings);
const isDated = ({ dates }) => dates;

/** Gives the dated meetings of rows their weeks, by the calendar that each term's rows show. Returns the warnings. */
export function placeRows(rows) {
  const warnings = [];
  for (const termRows of groupsOf(rows, (row) => row.offering.term ?? row.termText)) {
    const dated = termRows.filter(({ offering }) => offering.meetings.some(isDated));
    const calendar = calendarOf(sectionsOf(dated).map(meetingsOf));
    for (const { offering, place } of dated) {
      const stated = offering.meetings;
      offering.meetings = placeMeetings(stated, calendar);
      if (offering.meetings.length < stated.length) {
        const sentence = say('These dates could not be placed in the term, so their time is kept as text');
        warnings.push({ place, sentence, value: offering.timeText });
      } else if (calendar && offering.meetings.some(({ weeks }) => weeks.length > 0)) {
        warnings.push({
          place,
          sentence: say('Dates were read as weeks, with week 1 from'),
          value: calendar.startMonday,
        });
      }
    }
  }
  return warnings;
}
