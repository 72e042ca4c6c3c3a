import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
  buildLeg,
  buildLoads,
} from '../../dev/samples/buildRecords';
import { buildManifest } from '../../dev/samples/buildSentManifest';
import { MAX_NAME_LENGTH } from '../../src/lib/records/ranges';
import { printManifest, SAMPLE_MANIFESTS } from '../support/manifestPdf';
import { getButton, openPreview, openTile, test } from '../support/preview';

const EXPECTED_PAGE_COUNTS = {
  metric: 1,
  imperial: 1,
  'not-checked': 1,
  'hook-load': 1,
  'forty-items': 2,
};

function countPages(pdfBytes) {
  return pdfBytes.toString('latin1').match(/\/Type \/Page\b/g).length;
}

async function openComposer(page) {
  await openPreview(page, { helicopters: [buildHelicopter()], flights: [buildFlight()] });
  await openTile(page, 'Manifest');
  await getButton(page, 'Send').click();
  return page.getByRole('dialog', { name: 'New message' });
}

for (const [name, pageCount] of Object.entries(EXPECTED_PAGE_COUNTS)) {
  test(`the ${name} PDF has a page count of ${pageCount}`, async ({ page }) => {
    expect(countPages(await printManifest(page, SAMPLE_MANIFESTS[name]))).toBe(pageCount);
  });
}

test('markup and formulas in names print as text', async ({ page }) => {
  const manifest = buildManifest(
    buildHelicopter({ equipment: [buildEquipmentItem({ name: '=1+1, "Kåpe"' })] }),
    buildFlight({ name: '<img src=x onerror=alert(1)>' }),
  );

  await printManifest(page, manifest);

  await expect(page.locator('h1')).toHaveText('LN-OZZ · <img src=x onerror=alert(1)>');
  await expect(page.getByRole('cell', { name: '=1+1, "Kåpe"' })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('the longest names stay within the width of the page', async ({ page }) => {
  const name = 'W'.repeat(MAX_NAME_LENGTH);
  const stations = buildLoads({ pilot: 85 }).map(load => ({ ...load, occupantName: name }));
  const manifest = buildManifest(
    buildHelicopter({ equipment: [buildEquipmentItem({ name })] }),
    buildFlight({ name, stations, leg: buildLeg({ fromName: name, toName: name }) }),
  );

  await printManifest(page, manifest);

  const overflowPx = await page
    .locator('body')
    .evaluate(body => body.scrollWidth - body.clientWidth);
  expect(overflowPx).toBe(0);
});

test('the PDF attachment opens from the composer', async ({ page }) => {
  const composer = await openComposer(page);
  const pendingPopup = page.waitForEvent('popup');

  await composer.getByRole('link', { name: /\.pdf$/ }).click();

  await expect((await pendingPopup).locator('h1')).toHaveText('LN-OZZ · Glacier survey');
});

test('the CSV attachment downloads from the composer', async ({ page }) => {
  const composer = await openComposer(page);
  const pendingDownload = page.waitForEvent('download');

  await composer.getByRole('link', { name: /\.csv$/ }).click();

  const download = await pendingDownload;
  expect(await readFile(await download.path(), 'utf8')).toContain('Basic empty weight,1200,kg');
});

test('a sent manifest is still listed after a reload', async ({ page }) => {
  const composer = await openComposer(page);
  await composer.getByRole('button', { name: 'Send' }).click();
  await page.getByText('Sent manifests').waitFor();

  await page.reload();
  await openTile(page, 'Manifest');

  await expect(getButton(page, /^Sent .* UTC/)).toBeVisible();
});
