import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_STORAGE_KEY } from '../../dev/preview/previewStorageKey';
import { buildStorageEntries } from '../../dev/samples/buildStorageEntries';

/** Playwright's test, failing on any uncaught error or console error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/**
 * Opens the app. storedData is the argument of buildStorageEntries; null is a fresh install. It is
 * stored once, so a reload keeps what the app has written since. query sets the preview's options.
 */
export async function openPreview(page, storedData, query = {}) {
  if (storedData) {
    await page.addInitScript(
      ([key, text]) => localStorage.getItem(key) ?? localStorage.setItem(key, text),
      [PREVIEW_STORAGE_KEY, JSON.stringify([...buildStorageEntries(storedData)])],
    );
  }
  const { textScale } = test.info().project.metadata;
  await page.goto(`/app.html?${new URLSearchParams(textScale ? { ...query, textScale } : query)}`);
}

/** Returns the last button named name, which is the one in a dialog if one is open. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true }).last();
}

/** Opens a flight screen from its tile on Home. */
export function openTile(page, screenName) {
  return getButton(page, new RegExp(`^${screenName},`)).click();
}

/** react-native-web selects a field's text in a timer after the focus. A script can type before it. */
export function waitForSelection(field) {
  return field.evaluate(() => new Promise(resolve => setTimeout(resolve)));
}
