import { campusMoment } from '../../domain/time/campusTime.js';
import { datePart } from '../../domain/time/clock.js';

export const campusToday = ({ timeZone }) => datePart(campusMoment(Date.now(), timeZone));
