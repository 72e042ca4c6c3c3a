import { expect } from '@playwright/test';
import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { getButton, getField, openPreview, test } from '../support/preview';
import { swipeLeft } from '../support/swipeLeft';

async function openHelicopters(page, query = {}) {
  await openPreview(page, buildSampleFleet(0), query);
  await getButton(page, /^Helicopters,/).click();
}

test('a swiped helicopter is deleted after a confirmation', async ({ page }) => {
  await openHelicopters(page);

  await swipeLeft(page, getButton(page, /^HB-ZZZ,/));
  await getButton(page, 'Delete HB-ZZZ').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('HB-ZZZ deleted')).toBeVisible();
  await expect(getButton(page, /^HB-ZZZ,/)).toHaveCount(0);
});

test('a row can be activated again after its delete is cancelled', async ({ page }) => {
  await openHelicopters(page);
  await swipeLeft(page, getButton(page, /^HB-ZZZ,/));
  await getButton(page, 'Delete HB-ZZZ').tap();
  await page.getByText('Delete HB-ZZZ?').waitFor();
  await getButton(page, 'Cancel').tap();

  await getButton(page, /^HB-ZZZ,/).tap();

  await expect(getButton(page, /^HB-ZZZ, active/)).toBeVisible();
});

test('a swipe with a mouse does not activate the row', async ({ page }) => {
  await openHelicopters(page);
  const row = getButton(page, /^HB-ZZZ,/);
  await row.hover();
  const { y, height } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await getButton(page, 'Delete HB-ZZZ').hover();
  await expect(getButton(page, /^LN-OZZ, active/)).toBeVisible();
});

test('a chosen weighing date shows in the list', async ({ page }) => {
  await openHelicopters(page);
  await getButton(page, 'Edit LN-OZZ').click();

  await getButton(page, /^Weighing date,/).click();
  await page.getByTestId('react-native-paper-dates-day-2026-2-20').click();
  await page.getByText('Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('weighed 20 Mar 2026')).toBeVisible();
});

test('an open equipment editor keeps its text when the phone is rotated', async ({ page }) => {
  await openHelicopters(page);
  await getButton(page, 'Edit LN-OZZ').click();
  await getButton(page, 'Edit Skis').click();
  await getField(page, 'Name').fill('Bear paws');

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Done').click();

  await expect(page.getByRole('switch', { name: 'Bear paws' })).toBeAttached();
});

test.describe('a refused Save on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openHelicopters(page, { keyboard: true });
    await getButton(page, 'Add helicopter').click();
    await getField(page, 'Registration').fill('SE-JZZ');
    await getField(page, 'Basic empty weight').fill('1300');
    await getField(page, 'Empty longitudinal arm').fill('3.5');
  });

  test('scrolls up to a missing choice', async ({ page }) => {
    await getButton(page, 'Add station').scrollIntoViewIfNeeded();

    await getButton(page, 'Save').click();

    await expect(page.getByText('Choose the air intake')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls down to an empty field and focuses it', async ({ page }) => {
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: 'Sand filter' }).click();
    await page.getByRole('radio', { name: 'Swing' }).click();
    await getField(page, 'Registration').scrollIntoViewIfNeeded();

    await getButton(page, 'Save').click();

    await expect(getField(page, 'Hook arm')).toBeFocused();
    await expect(page.getByText('Enter the hook arm')).toBeInViewport({ ratio: 1 });
  });
});
