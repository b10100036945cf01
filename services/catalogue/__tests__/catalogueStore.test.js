// The phone's side of the catalogue: the real store and file code over a folder in memory and a scripted backend.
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

test('a damaged file is fetched again without its ETag', async () => {
  mockFiles.set('documents/catalogue.json', '{"format":1,"val');
  const app = launch();
  await app.sync({ version: 1, full: false, items: [] }, catalogueOf('"1"', 'a', 'b'));
  expect(mockBackend.request.mock.lastCall[0].headers).toEqual({});
  expect(app.counts()).toEqual([2, 5]);
});

test('a full disk is reported, and leaves the old copy whole', async () => {
  mockDisk.isFull = true;
  const app = launch();
  await app.sync({ version: 1, full: false, items: [] }, catalogueOf('"2"', 'a'));
  expect([app.counts(), app.state().unsaved]).toEqual([[2], true]);
  const restarted = launch();
  await restarted.open();
  expect(restarted.counts()).toEqual([2, 5]);
});
