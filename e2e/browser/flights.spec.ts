import { expect } from '@playwright/test';
import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { getButton, getField, openPreview, test } from '../support/preview';
import { swipeLeft } from '../support/swipeLeft';

const ENTRIES = Object.entries({ Pilot: '84.5', 'Take-off fuel': '320.5', 'Planned burn': '115' });

async function openFlights(page, dayCount) {
  await openPreview(page, buildSampleFleet(dayCount));
  await getButton(page, /^Flights,/).click();
}

async function scrollToDate(page, dateText) {
  await getButton(page, /^Glacier survey, LN-OZZ.*active/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('heading', { name: dateText })).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('check 10: a flight saved on a fresh install has the same values after a reload', async ({
  page,
}) => {
  await openPreview(page, null);
  await getButton(page, 'Accept').click();
  await getButton(page, 'Create helicopter').click();
  await getField(page, 'Registration').click();
  await page.keyboard.type('LN-OZZ\n');
  await expect(getField(page, 'Basic empty weight')).toBeFocused();
  await getField(page, 'Basic empty weight').fill('1200');
  await getField(page, 'Empty longitudinal arm').fill('3.56');
  await page.getByRole('radio', { name: 'Standard intake' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'New flight').click();
  for (const [label, text] of ENTRIES) {
    await getField(page, label).fill(text);
  }
  await getButton(page, 'Save').click();
  await page.getByText(/^Saved as draft/).waitFor();

  await page.reload();
  await getButton(page, /^Flights,/).click();
  await getButton(page, /^Flight \d\d:\d\d, LN-OZZ, take-off 1,605.kg/).click();

  for (const [label, text] of ENTRIES) {
    await expect(getField(page, label)).toHaveValue(text);
  }
});

test('a swiped flight is deleted after a confirmation', async ({ page }) => {
  await openFlights(page, 1);

  await swipeLeft(page, getButton(page, /^Mast lift,/));
  await getButton(page, 'Delete Mast lift').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByRole('button', { name: /^Actions for/ })).toHaveCount(2);
  await expect(page.getByText('Mast lift')).toHaveCount(0);
});

test('a flight moves to the heading of its new date', async ({ page }) => {
  await openFlights(page, 1);
  await getButton(page, 'Actions for Mast lift').click();
  await getButton(page, 'Change name or date').click();

  await getButton(page, /^Flight date,/).click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-20').click();
  await page.getByText('Done').click();
  await getButton(page, /^Flight date, 20 Jan/).waitFor();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: /2027$/ })).toHaveText([/20 Jan/, /4 Jan/]);
});

test('rows that are scrolled far out of view are unmounted', async ({ page }) => {
  await openFlights(page, 100);

  await scrollToDate(page, '25 Nov 2026');

  await expect(page.getByRole('heading', { name: '25 Dec 2026' })).toHaveCount(0);
});

test('a search starts at its newest match, however far the list was scrolled', async ({ page }) => {
  await openFlights(page, 100);
  await scrollToDate(page, '15 Dec 2026');

  await getField(page, 'Search flights').fill('mast');

  await expect(page.getByRole('heading', { name: '4 Jan 2027' })).toBeInViewport();
});
