import { getDocumentAsync } from 'expo-document-picker';
import { pickFiles } from '../pickFile';

const mockCache = new Map();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    const bytes = mockCache.get(uri);
    return { size: bytes.length, bytes: async () => bytes, delete: () => mockCache.delete(uri) };
  },
}));

function choose(...texts) {
  const assets = texts.map((text, index) => ({ uri: `file:///cache/${index}`, size: text.length }));
  assets.forEach(({ uri }, index) => mockCache.set(uri, Buffer.from(texts[index])));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

test.each([
  ['read', 10, [Buffer.from('table'), Buffer.from('labs')]],
  ['too large together', 8, [null, null]],
])('the picker’s copies are removed when the files are %s', async (_case, maxBytes, expected) => {
  choose('table', 'labs');
  expect(await pickFiles(maxBytes)).toEqual(expected);
  expect(mockCache.size).toBe(0);
});

test('closing the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles(10)).toEqual([]);
});
