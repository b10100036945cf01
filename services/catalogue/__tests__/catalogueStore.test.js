// The phone's side of the catalogue: the real store and file code over a folder in memory and a scripted backend.
// stored/ holds a small sample of what each release keeps.
import { searchElectives } from '@/domain/electives/search';
import release from './stored/0.1.0.json';

const mockFiles = new Map();
const mockDisk = { isFull: false };
const mockBackend = { get: jest.fn(), request: jest.fn() };

jest.mock('@/services/backend/client', () => ({ backend: mockBackend }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    text = async () => mockFiles.get(this.uri);
    create = () => mockFiles.set(this.uri, '');
    delete = () => mockFiles.delete(this.uri);
    write(text) {
      if (mockDisk.isFull) throw new Error('No space left on device');
      mockFiles.set(this.uri, text);
    }
    move(to) {
      if (to.exists) throw new Error('Destination already exists');
      mockFiles.set(to.uri, mockFiles.get(this.uri));
      this.delete();
    }
  },
}));

const course = (id) => ({ id, code: id, name: id, offerings: [] });
const reviewed = (id, reviewCount) => ({ id, reviewCount, sumOverall: 0, sumGrading: 0, sumWorkload: 0 });
const NOT_MODIFIED = { status: 304 };
const catalogueOf = (etag, ...ids) => ({ status: 200, headers: { etag }, data: { items: ids.map(course) } });

function launch() {
  jest.resetModules();
  const { openCatalogue, syncCatalogue, useCatalogueStore } = require('../catalogueStore');
  return {
    open: openCatalogue,
    state: useCatalogueStore.getState,
    sync(ratings, catalogue) {
      mockBackend.get.mockResolvedValueOnce(ratings);
      mockBackend.request.mockResolvedValueOnce(catalogue);
      return syncCatalogue();
    },
    syncCatalogue,
    counts: () => useCatalogueStore.getState().catalogue?.index.listed.map((row) => row.summary.reviewCount),
  };
}

beforeEach(async () => {
  mockFiles.clear();
  mockDisk.isFull = false;
  await launch().sync(
    { version: 1, full: true, items: [reviewed('a', 2), reviewed('b', 5)] },
    catalogueOf('"1"', 'a', 'b'),
  );
});

test('changed ratings are merged and survive a restart', async () => {
  await launch().sync({ version: 2, full: false, items: [reviewed('a', 3)] }, NOT_MODIFIED);
  expect(mockBackend.get).toHaveBeenLastCalledWith('/ratings', { since: 1 });
  expect(mockBackend.request.mock.lastCall[0].headers['If-None-Match']).toBe('"1"');
  const app = launch();
  await app.open();
  expect(app.counts()).toEqual([3, 5]);
});

test('a full answer forgets the ratings that it does not list', async () => {
  const app = launch();
  await app.sync({ version: 9, full: true, items: [reviewed('b', 1)] }, NOT_MODIFIED);
  expect(app.counts()).toEqual([0, 1]);
});

test('a new course gets the rating that arrived before it', async () => {
  const app = launch();
  await app.sync({ version: 2, full: false, items: [reviewed('c', 1)] }, catalogueOf('"2"', 'b', 'c'));
  expect(app.counts()).toEqual([5, 1]);
});

test('a failed sync keeps the copy and does not block the next', async () => {
  const app = launch();
  mockBackend.get.mockRejectedValueOnce(new Error('unreachable'));
  await expect(app.syncCatalogue()).rejects.toThrow('unreachable');
  expect(app.counts()).toEqual([2, 5]);
  await app.sync({ version: 2, full: false, items: [reviewed('b', 6)] }, NOT_MODIFIED);
  expect(app.counts()).toEqual([2, 6]);
});

const DAMAGE = {
  'cut short': '{"format":1,"val',
  empty: '',
  'of the wrong shape': '{"format":1,"value":{"etag":"1","version":1,"items":[null,null],"summaries":{"a":null}}}',
  'of a later format': '{"format":2,"value":{}}',
};

test.each(Object.keys(DAMAGE))('files that are %s are fetched again in full', async (damage) => {
  for (const name of mockFiles.keys()) mockFiles.set(name, DAMAGE[damage]);
  const app = launch();
  await app.open();
  expect(app.state()).toMatchObject({ opened: true, catalogue: null });
  await app.sync({ version: 1, full: true, items: [reviewed('a', 2)] }, catalogueOf('"1"', 'a', 'b'));
  expect(mockBackend.get).toHaveBeenLastCalledWith('/ratings', { since: undefined });
  expect(mockBackend.request.mock.lastCall[0].headers).toEqual({});
  expect(app.counts()).toEqual([2, 0]);
});

test('a full disk is reported, and leaves the old copy whole', async () => {
  mockDisk.isFull = true;
  const app = launch();
  await app.sync({ version: 1, full: false, items: [] }, catalogueOf('"2"', 'a'));
  expect([app.counts(), app.state().unsaved]).toEqual([[2], true]);
  expect([...mockFiles.keys()].sort()).toEqual(['documents/catalogue.json', 'documents/ratings.json']);
  const restarted = launch();
  await restarted.open();
  expect(restarted.counts()).toEqual([2, 5]);
});

test('a copy that could not be saved is saved by the next sync, even an offline one', async () => {
  mockDisk.isFull = true;
  const app = launch();
  await app.sync({ version: 2, full: false, items: [reviewed('a', 3)] }, catalogueOf('"2"', 'a'));
  mockDisk.isFull = false;
  mockBackend.get.mockRejectedValueOnce(new Error('unreachable'));
  await expect(app.syncCatalogue()).rejects.toThrow('unreachable');
  expect(app.state().unsaved).toBe(false);
  const restarted = launch();
  await restarted.open();
  expect(restarted.counts()).toEqual([3]);
});

async function choicesFrom(stored) {
  const storage = require('@react-native-async-storage/async-storage');
  await (storage.default ?? storage).setItem('campus.electives', JSON.stringify(stored));
  const { useChoices } = require('../choices');
  await useChoices.ready;
  return useChoices.getState();
}

test('a phone of release 0.1.0 keeps its catalogue, filters and shortlist, offline', async () => {
  for (const [name, file] of Object.entries(release.files)) mockFiles.set(`documents/${name}`, JSON.stringify(file));
  const app = launch();
  await app.open();
  const { filters, sort, shortlist, notToReview } = await choicesFrom(release.storage['campus.electives']);
  const found = (query) => searchElectives(app.state().catalogue.index, query).items;
  expect(found({ ...filters, sort, q: 'taoyi' })).toMatchObject([
    { elective: { id: shortlist[0], name: '陶艺制作' }, summary: { reviewCount: 4 } },
  ]);
  expect(found({ credit: 3 })).toMatchObject([{ elective: { id: notToReview[0], name: 'Logic' } }]);
});

test('filters of the wrong shape are set aside, not shown', async () => {
  launch();
  const { filters } = await choicesFrom({ version: 1, state: { filters: { weekday: 'Tuesday' } } });
  expect(filters).toEqual({});
});
