import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startSampleServer } from './sampleServer.js';

// Chromium logs every refused or dropped request, and many tests cause those on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

/** Each test gets a sample campus of its own, and fails on any error that the page logs or throws. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  campus: async ({}, provide) => {
    const server = await startSampleServer();
    await provide(server);
    await server.stop();
  },
  baseURL: ({ campus }, provide) => provide(`${campus.url}/app/`),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join('\n')}`)).toEqual(
    [],
  );
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** The classes in one column of the week's grid. */
export const blocks = (page, weekday) => page.getByTestId(`day-${weekday}`).getByRole('button');

/** Text on the screen in front: screens behind it stay in the document. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export { expect };
