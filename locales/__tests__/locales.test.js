import fs from 'node:fs';
import path from 'node:path';
import { resources } from '..';

const sourcesIn = (...folders) =>
  folders.flatMap((folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .filter((file) => /\.jsx?$/.test(file) && !file.includes('__tests__'))
      .map((file) => fs.readFileSync(path.join(folder, file), 'utf8')),
  );

const matchesIn = (sources, pattern) =>
  sources.flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) => {
    if (key === 'rules') return [];
    return typeof value === 'string' ? [prefix + key.replace(/_(one|other)$/, '')] : keysOf(value, `${prefix}${key}.`);
  });

const english = new Set(keysOf(resources.en.translation));

test('English and Chinese have the same strings', () => {
  expect(new Set(keysOf(resources.zh.translation))).toEqual(english);
});

test('every string that the code names exists', () => {
  const named = matchesIn(
    sourcesIn('app', 'components', 'context', 'helpers', 'services'),
    /\bt\(\s*'([\w.]+)'(?!, \{ returnObjects)/g,
  );
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !english.has(key))).toEqual([]);
});

test('every sentence of a rule is translated', () => {
  const sentences = matchesIn(sourcesIn('domain', 'api'), /\bsay\(\s*'([^']+)'/g);
  expect(sentences.length).toBeGreaterThan(10);
  expect(sentences.filter((sentence) => !resources.zh.rules[sentence])).toEqual([]);
});
