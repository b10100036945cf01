import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { course, indexOf, namesFound, rated } from './catalogue.js';

const index = indexOf([
  course('音乐鉴赏', { code: 'ART101', teacher: '曾小雨,李娜', department: '艺术学院' }),
  course('西方音乐史', { summary: rated(30, 5) }),
  course('高等数学Ⅱ', { altName: 'Advanced Mathematics II' }),
  course('高级数理经济学', { summary: rated(30, 4.9) }),
  course('旅游与会计'),
  course('C++程序设计'),
  course('C语言程序设计'),
  course('Social Psychology', { code: 'PSYC 201', teacher: 'Müller, J', department: 'Behavioural Science' }),
  course('Café Culture'),
  course('Earth', { summary: rated(30, 5) }),
  course('Modern Art', { summary: rated(30, 4) }),
  course('Art', { summary: rated(30, 2) }),
  course('Art Withdrawn', { archived: true }),
]);

const FINDS = {
  'part of a name, its start first': ['音乐', ['音乐鉴赏', '西方音乐史']],
  pinyin: ['yinyue', ['音乐鉴赏', '西方音乐史']],
  'pinyin with spaces and tones': ['Yīn yuè jiàn', ['音乐鉴赏']],
  initials: ['YYJS', ['音乐鉴赏']],
  'pinyin mixed with initials': ['yinyjs', ['音乐鉴赏']],
  'initials mixed with characters': ['yy鉴赏', ['音乐鉴赏']],
  'a character read by its context': ['kuaiji', ['旅游与会计']],
  'ü typed as v': ['lvyou', ['旅游与会计']],
  'ü typed as ü': ['lüyou', ['旅游与会计']],
  'an abbreviation, the usual reading first': ['高数', ['高等数学Ⅱ', '高级数理经济学']],
  'an abbreviation in pinyin': ['gaoshu', ['高等数学Ⅱ', '高级数理经济学']],
  'a Roman numeral typed in letters': ['高等数学II', ['高等数学Ⅱ']],
  'a Roman numeral typed as a digit': ['高数2', ['高等数学Ⅱ']],
  'a Roman numeral typed as a character': ['高等数学二', ['高等数学Ⅱ']],
  'a teacher and a course with no space between': ['李娜音乐', ['音乐鉴赏']],
  'a teacher as one addresses them': ['曾老师', ['音乐鉴赏']],
  'a name with one wrong character': ['音乐欣赏', ['音乐鉴赏']],
  'pinyin with one typo': ['yingyuejian', ['音乐鉴赏']],
  'the start of a code': ['psyc 2', ['Social Psychology']],
  'nothing for a part that a course lacks': ['高等数学1', []],
  'the other name': ['mathem', ['高等数学Ⅱ']],
  'a code in full width': ['ＡＲＴ１０１', ['音乐鉴赏']],
  'a code without its space': ['psyc201', ['Social Psychology']],
  'a second teacher': ['李娜', ['音乐鉴赏']],
  'a surname by its own reading': ['zengxiaoyu', ['音乐鉴赏']],
  'a surname with initials': ['zengxy', ['音乐鉴赏']],
  'a teacher without the accent': ['MULLER', ['Social Psychology']],
  'a name without the accent': ['cafe', ['Café Culture']],
  'a department': ['艺术学院', ['音乐鉴赏']],
  'words of different fields in any order': ['behav social', ['Social Psychology']],
  'the symbols of a language name': ['c++', ['C++程序设计']],
  'the exact name, then a code, a word and part of a word': ['art', ['Art', '音乐鉴赏', 'Modern Art', 'Earth']],
  'nothing when one word fails': ['social 音乐', []],
  'nothing from the middle of a syllable': ['inyue', []],
  'nothing through two typos': ['psykolojy', []],
  'nothing through a typo in a short word': ['cafa', []],
  'nothing for punctuation alone': ['%_.*(', []],
};

for (const [what, [q, names]] of Object.entries(FINDS)) {
  test(`finds ${what}`, () => assert.deepEqual(namesFound(index, { q }), names));
}

test('finds a long word through every single typo', () => {
  const word = 'psychology';
  for (let at = 0; at < word.length - 1; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = before + after[0] + word[at] + after.slice(1);
    for (const q of [before + after, `${before}x${after}`, `${before}x${word.slice(at)}`, swapped]) {
      assert.deepEqual(namesFound(index, { q }), ['Social Psychology'], q);
    }
  }
});

test('real pinyin comes before a chance mixture of initials', () => {
  const courses = indexOf([course('社会学', { summary: rated(30, 5) }), course('高等数学')]);
  assert.deepEqual(namesFound(courses, { q: 'shuxue' }), ['高等数学', '社会学']);
});

test('a character with two readings is found by either', () => {
  const courses = indexOf([course('室内乐演奏', { teacher: '解明' })]);
  for (const q of ['shineiyue', 'snyyz', 'xieming', 'jieming']) assert.equal(namesFound(courses, { q }).length, 1, q);
});

test('a rare character does not shift the readings after it', () => {
  assert.equal(namesFound(indexOf([course('𠮷㐀室内乐')]), { q: 'shineiyue' }).length, 1);
});

test('what was searched before never changes an answer', () => {
  const courses = index.listed.map((row) => ({ ...row.elective, summary: row.summary }));
  const typed = fc.constantFrom(...Object.values(FINDS).map(([q]) => q));
  const holds = (q, length) => {
    for (let i = 1; i < length; i++) namesFound(index, { q: q.slice(0, i) });
    const query = { q: q.slice(0, length) };
    assert.deepEqual(namesFound(index, query), namesFound(indexOf(courses), query));
  };
  fc.assert(fc.property(typed, fc.integer({ min: 1, max: 12 }), holds), { seed: 5, numRuns: 200 });
});

test('a blank text lists everything but the archived', () => {
  assert.equal(namesFound(index, { q: ' \u3000' }).length, 12);
});

test('a chosen sort orders the matches, and guesses stay last', () => {
  assert.deepEqual(namesFound(index, { q: '音乐', sort: 'rating' }), ['西方音乐史', '音乐鉴赏']);
  const economics = indexOf([course('Macroeconomics'), course('Microeconomics', { summary: rated(9, 5) })]);
  assert.deepEqual(namesFound(economics, { q: 'macroec', sort: 'rating' }), ['Macroeconomics', 'Microeconomics']);
});

test('any name with a letter in it finds its own course', () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => `课${text}`);
  fc.assert(
    fc.property(name, (q) => namesFound(indexOf([course(q), course('Other')]), { q })[0] === q),
    { seed: 5, numRuns: 200 },
  );
});
