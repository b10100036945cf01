import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareCodeIn } from '../share.js';

test('a share code is found in pasted text as people send it', () => {
  const pasted = [
    '7H4YFCE2',
    ' 7h4y-fce2\n',
    '７Ｈ４ＹＦＣＥ２',
    '课表：7H4YFCE2，快来',
    'Saturday, use 7H4YFCE2',
    'my code is 7h4yfce2 thanks',
  ];
  for (const text of pasted) assert.equal(shareCodeIn(text), '7H4YFCE2', text);
});

test('text with no code, or only part of a longer word, gives none', () => {
  for (const text of ['', '7H4YFCE', '7H4YFCE2X', 'see you at noon']) assert.equal(shareCodeIn(text), undefined, text);
});
