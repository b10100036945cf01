import { checkTableSize, ImportRefused } from '../../../domain/catalogue/ImportRefused.js';
import { MAX_JSON_CONTAINERS, MAX_JSON_DEPTH } from '../../../domain/catalogue/limits.js';
import { say } from '../../../domain/schemas/validate.js';

// A list under one of these keys gives a row for each of its items.
const ROW_LIST = /^(offerings|sections|classes|courses|教学班)$/i;
// Items with such a key are the meetings of one section. Any other list is joined into one cell.
const MEETING_KEY = /day|time|week|period|星期|节次|周次|时间/i;

const isNested = (value) => typeof value === 'object' && value !== null;

function checkDepth(depth) {
  if (depth > MAX_JSON_DEPTH) throw new ImportRefused(say('The JSON is nested deeper than the limit'), MAX_JSON_DEPTH);
}

/** An object costs far more memory than the two bytes that can write it. */
function checkContainerCount(text) {
  const opening = /[[{]/g;
  for (let count = 1; opening.test(text); count += 1) {
    if (count > MAX_JSON_CONTAINERS) {
      throw new ImportRefused(say('The JSON has more objects and lists than the limit'), MAX_JSON_CONTAINERS);
    }
  }
}

/** One document, or one on each line. */
function parseDocument(text) {
  checkContainerCount(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    try {
      return text.match(/^.*\S.*$/gm).map((line) => JSON.parse(line));
    } catch {
      throw new ImportRefused(say('The JSON is not valid'), error.message);
    }
  }
}

/** The longest list of records, in whatever wrapper: `{ data: { rows: [...] } }`, or an object keyed by code. */
function findRecords(value, depth = 1) {
  checkDepth(depth);
  const children = Object.values(value).filter(isNested);
  if (Array.isArray(value)) return children;
  const isRecord = (child) => !Array.isArray(child) && Object.values(child).some((field) => !isNested(field));
  const keys = Object.keys(value);
  const isKeyedByCode = keys.filter((key) => /\d/.test(key)).length > keys.length * 0.8 && children.every(isRecord);
  if (isKeyedByCode) return Object.entries(value).map(([id, record]) => ({ id, ...record }));
  return children.map((child) => findRecords(child, depth + 1)).reduce((a, b) => (b.length > a.length ? b : a), []);
}

const isMeeting = (item) => isNested(item) && Object.keys(item).some((key) => MEETING_KEY.test(key));

/** Gives each key of the meetings a cell with an entry for each, so that they stay in step: `1;3` beside `1-2;5-6`. */
function flattenMeetings(meetings, path, depth, row) {
  const entries = meetings.map((meeting) => {
    const entry = { cells: new Map(), takesNoList: true };
    flatten(meeting, path, depth, entry);
    return entry.cells;
  });
  const paths = new Set(entries.flatMap((cells) => [...cells.keys()]));
  checkTableSize(entries.length, paths.size);
  for (const key of paths) row.cells.set(key, entries.map((cells) => cells.get(key) ?? '').join(';'));
}

/** Fills `cells` by dotted path and collects the lists that give rows of their own. */
function flatten(value, path, depth, row) {
  if (!isNested(value)) {
    const earlier = row.cells.get(path);
    if (value !== null) row.cells.set(path, earlier ? `${earlier},${value}` : String(value));
    return;
  }
  checkDepth(depth);
  if (!Array.isArray(value)) {
    for (const [key, child] of Object.entries(value)) flatten(child, path ? `${path}.${key}` : key, depth + 1, row);
  } else if (!row.list && !row.takesNoList && ROW_LIST.test(path.split('.').at(-1)) && value.some(isNested)) {
    row.list = { path, items: value, depth: depth + 1 };
  } else if (value.some(isMeeting)) {
    flattenMeetings(value, path, depth + 1, row);
  } else {
    for (const item of value) flatten(item, path, depth + 1, row);
  }
}

function* rowsOf(record, path = '', depth = 1, inherited = []) {
  const row = { cells: new Map(inherited) };
  flatten(record, path, depth, row);
  checkTableSize(1, row.cells.size);
  if (!row.list) yield row.cells;
  for (const item of row.list?.items ?? []) yield* rowsOf(item, row.list.path, row.list.depth, row.cells);
}

function tabulate(records) {
  const columns = new Set();
  const rows = [];
  for (const record of records) {
    for (const cells of rowsOf(record)) {
      for (const path of cells.keys()) columns.add(path);
      checkTableSize(rows.push(cells), columns.size);
    }
  }
  const header = [...columns];
  return [header, ...rows.map((cells) => header.map((path) => cells.get(path) ?? ''))];
}

function rowsIn(document) {
  const records = findRecords(document);
  if (records.length === 0) return tabulate([document]);
  if (!records.every(Array.isArray)) return tabulate(records);
  return records.map((cells) => {
    checkTableSize(records.length, cells.length);
    return cells.map((cell) => (isNested(cell) ? '' : String(cell ?? '')));
  });
}

/** A JSON export as a sheet: rows under a header of its keys, named for the term that its wrapper states. */
export function readJson(text) {
  const document = parseDocument(text);
  const termKey = Object.keys(document).find((key) => /term|semester|学期/i.test(key) && !isNested(document[key]));
  return { name: String(document[termKey] ?? ''), rows: rowsIn(document) };
}
