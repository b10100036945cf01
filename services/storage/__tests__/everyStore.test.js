import fs from 'node:fs';
import path from 'node:path';

const read = (file) => fs.readFileSync(path.join('services', file), 'utf8');

test('every module that makes a store is loaded at launch', () => {
  const makers = fs
    .readdirSync('services', { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__') && read(file).includes('= createStore('))
    .map((file) => file.replace(/\.js$/, '').replaceAll(path.sep, '/'));
  const loaded = [...read('storage/everyStore.js').matchAll(/^import '@\/services\/(.+)';$/gm)].map(([, file]) => file);
  expect(loaded.sort()).toEqual(makers.sort());
});
