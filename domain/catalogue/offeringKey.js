export const meetingKey = ({ weekday, startPeriod, endPeriod, start, end, weeks }) =>
  `${weekday} ${startPeriod ?? start} ${endPeriod ?? end} ${weeks}`;

/** Equal for offerings of the same content. */
export const offeringKey = ({ term, teacher, location, timeText, meetings }) =>
  JSON.stringify([term, teacher, location, timeText, meetings.map(meetingKey)]);
