import { expect } from '@playwright/test';
import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { buildFileText } from '../../dev/testing/dataFiles';
import { getButton, test } from '../support/preview';
import { openSettings, pickImportFile } from '../support/settings';

test('imported flights survive a reload', async ({ page }) => {
  await openSettings(page, {});
  await pickImportFile(page, buildFileText(buildSampleFleet(2)));
  await getButton(page, 'Import').click();
  await page.getByText('File imported').waitFor();

  await page.reload();

  await expect(getButton(page, 'Flights, 6')).toBeVisible();
});

test('a reset leads through the disclaimer to the empty Home', async ({ page }) => {
  await openSettings(page, buildSampleFleet(2));
  await getButton(page, /^Reset all data/).click();

  await getButton(page, 'Erase all').click();
  await getButton(page, 'Accept').click();

  await expect(page.getByText('Create a helicopter to begin')).toBeVisible();
});
