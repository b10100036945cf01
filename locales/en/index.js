import common from './common.json';
import timetable from './timetable.json';
import importing from './import.json';
import portal from './portal.json';
import electives from './electives.json';
import reviews from './reviews.json';
import account from './account.json';
import planner from './planner.json';
import widgets from './widgets.json';
import news from './news.json';
import sharing from './sharing.json';
import me from './me.json';
import admin from './admin.json';

export default {
  common,
  timetable,
  import: importing,
  portal,
  electives,
  reviews,
  account,
  planner,
  widgets,
  news,
  sharing,
  me,
  admin,
};
