// Pinyin is worked out here and sent with the catalogue, which keeps its dictionary out of the app.
import { LRUCache } from 'lru-cache';
import { pinyin } from 'pinyin-pro';
import { isHan, isLatin, wordsOf } from '../../domain/electives/text/words.js';

const AS_TYPED = { toneType: 'none', type: 'array', v: true };

const capitalised = (syllable) => syllable[0].toUpperCase() + syllable.slice(1);

// Every change to the catalogue asks for all keys again, and nearly all are unchanged.
function remembered(keyOf) {
  const keys = new LRUCache({ max: 100_000, memoMethod: (text) => keyOf(wordsOf(text)) });
  return (text) => (text ? keys.memo(text) : '');
}

/** The characters whose reading is often guessed wrongly, as in 室内乐, or typed wrongly. */
const TWO_READINGS = {
  乐: ['le', 'yue'],
  行: ['xing', 'hang'],
  长: ['chang', 'zhang'],
  重: ['zhong', 'chong'],
  传: ['chuan', 'zhuan'],
  调: ['diao', 'tiao'],
  藏: ['cang', 'zang'],
  弹: ['tan', 'dan'],
  朝: ['chao', 'zhao'],
  曾: ['zeng', 'ceng'],
  单: ['dan', 'shan'],
  解: ['jie', 'xie'],
};
const MOST_OTHER_KEYS = 3;

/** The likeliest key, then one for each other reading of a character. */
function spell(words, options) {
  if (!words.some(isHan)) return '';
  const units = words.flatMap((word) => (isHan(word) ? [...word] : word));
  const syllables = words.flatMap((word) => (isHan(word) ? pinyin(word, { ...AS_TYPED, ...options }) : word));
  const others = units.flatMap((unit, at) =>
    (isHan(unit) ? (TWO_READINGS[unit] ?? []) : [])
      .filter((other) => other !== syllables[at])
      .map((other) => syllables.with(at, other)),
  );
  return [syllables, ...others.slice(0, MOST_OTHER_KEYS)]
    .map((reading) => reading.filter(isLatin).map(capitalised).join(''))
    .join(' ');
}

const titleKey = remembered((words) => spell(words));
// Some characters are read differently as surnames: 曾 is Zeng, not Ceng.
const peopleKeys = remembered((words) => words.map((name) => spell([name], { surname: 'head' })).join(' '));

const distinct = (keys) => [...new Set(keys.join(' ').split(' '))].filter(Boolean).join(' ') || undefined;

/** The `searchKeys` of an elective, such as `{ name: 'YinYueJianShang', teacher: 'ZengYi LiNa' }`. */
export const searchKeysOf = ({ name, altName, department, offerings }) => ({
  name: distinct([titleKey(name), titleKey(altName)]),
  teacher: distinct(offerings.map((offering) => peopleKeys(offering.teacher))),
  department: distinct([titleKey(department)]),
});
