import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import quotedPrintable from 'quoted-printable';
import { readSavedFile } from '../readSavedFile.js';
import { linesOf, list } from './support/markup.js';

const ROWS = [
  ['课程名称', '星期', '节次', '周次', '上课地点', '任课教师'],
  ['中国古代天文学史', '星期一', '1-2', '1-3,5', '第一教学楼一层', '甲一'],
  ['大学生的心理与生活', '星期三', '第3节', '2', '第二教学楼', '乙二'],
];
const LINES = [
  '1 1-2|中国古代天文学史|theory|1-3,5|第一教学楼一层|甲一',
  '3 3|大学生的心理与生活|theory|2|第二教学楼|乙二',
];
const TABLE = list(...ROWS);
const PAGE = `<html><head><meta charset="big5"><title>学生个人课表</title></head><body>${TABLE}</body></html>`;
const LONG_SCRIPT = `<script>${'var a = 1;\n'.repeat(40_000)}</script>`;
const RESPONSE = { kbList: [{ kcmc: '天文 <史>', xqj: '1', jcs: '1-2', zcd: '1周' }] };

const delimited = (delimiter, quote = '') =>
  ROWS.map((cells) => cells.map((cell) => quote + cell + quote).join(delimiter)).join('\r\n');

function archive(encoding, encode) {
  const part = (type, body) =>
    `--part--\r\nContent-Type: ${type}\r\nContent-Transfer-Encoding: ${encoding}\r\n\r\n${encode(body)}\r\n`;
  const header =
    'From: <Saved by Blink>\r\nContent-Type: multipart/related;\r\n\ttype="text/html";\r\n\tboundary="part--"\r\n\r\n';
  const frame = iconv.encode(PAGE, 'gb18030').toString('latin1');
  const parts = [
    part('text/html', '<html><iframe></iframe>'),
    part('image/png', '\x89PNG\xff\xfe\x00'),
    part('text/html', frame),
  ];
  return Buffer.from(`${header}${parts.join('')}--part----\r\n`, 'latin1');
}

describe('a timetable reads the same when saved as', () => {
  const files = {
    'UTF-8 under a wrong charset tag': PAGE,
    'UTF-8 with a byte-order mark': `\ufeff${PAGE}`,
    GBK: iconv.encode(PAGE, 'gbk'),
    'GBK after a long script': iconv.encode(LONG_SCRIPT + PAGE, 'gbk'),
    'UTF-8 after a long script': LONG_SCRIPT + PAGE,
    'UTF-16': iconv.encode(PAGE, 'utf16'),
    'only the table': TABLE,
    'only its rows': TABLE.replace(/<\/?table ?>/g, ''),
    'cells and rows left unclosed': TABLE.replace(/<\/t[dr]>/g, '').replaceAll('<td>', '<td><font>'),
    'a table inside a layout table': `<table><tr><td>菜单</td><td>${TABLE}</td></tr></table>`,
    'a frame in a quoted-printable web archive': archive('quoted-printable', quotedPrintable.encode),
    'a frame in a binary web archive': archive('binary', (body) => body),
    'pasted text': `我的课表\n\n${delimited('\t')}\n\t\t\n`,
    'pasted text with a stray quote': `"我的课表\n${delimited('\t')}`,
    CSV: delimited(',', '"'),
    'CSV with semicolons': delimited(';'),
  };
  for (const [name, file] of Object.entries(files)) {
    test(name, () => assert.deepEqual(linesOf(readSavedFile(new Uint8Array(Buffer.from(file)))), LINES));
  }
});

test('several files make one timetable', () => {
  const files = [iconv.encode(PAGE, 'gbk'), Buffer.from(JSON.stringify(RESPONSE))];
  assert.deepEqual(linesOf(readSavedFile(...files)), [LINES[0], '1 1-2|天文 <史>|theory|1||', LINES[1]]);
});

test('a response reads the same when a browser saved it as a page', () => {
  const shown = `<html><body><pre>${JSON.stringify(RESPONSE).replaceAll('<', '&lt;')}</pre></body></html>`;
  assert.deepEqual(linesOf(readSavedFile(Buffer.from(shown))), ['1 1-2|天文 <史>|theory|1||']);
});

test('numbers that a spreadsheet rewrote are read back or reported, never misread', () => {
  const sheet = 'name,weekday,periods,weeks\nA,2.0,3月5日,1月4日\nB,1,1-2,16-Jan\nprinted today';
  assert.deepEqual(linesOf(readSavedFile(Buffer.from(sheet))), [
    '2 3-5|A|theory|1-4||',
    '?|B 1 1-2 16-Jan',
    '?|printed today',
  ]);
});

test('an empty or binary file is not a timetable', () => {
  for (const bytes of [[], [0x89, 0x50, 0x4e, 0x47, 0, 0, 0xff, 0xfe, 0x81]]) {
    assert.equal(readSavedFile(Uint8Array.from(bytes)).kind, 'not-a-timetable');
  }
});
