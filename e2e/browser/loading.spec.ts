import { expect } from '@playwright/test';
import { buildFlight, buildHelicopter } from '../../dev/samples/buildRecords';
import { SWING_HOOK } from '../../dev/testing/evaluateCase';
import { doBoxesOverlap } from '../../src/lib/charts/geometry';
import {
  getButton,
  getField,
  openPreview,
  openTile,
  test,
  waitForSelection,
} from '../support/preview';

const SMALL_PHONE = { width: 320, height: 568 };

async function openSoloFlight(page, helicopterOverrides = {}) {
  await page.setViewportSize(SMALL_PHONE);
  await openPreview(
    page,
    { helicopters: [buildHelicopter(helicopterOverrides)], flights: [buildFlight()] },
    { keyboard: 'true' },
  );
  await openTile(page, 'Loading');
}

test("the Next key leads through the flight manual's loading example", async ({ page }) => {
  await openPreview(page, { helicopters: [buildHelicopter()] });
  await openTile(page, 'Loading');
  await getButton(page, 'Cabin floor').click();
  await getButton(page, 'Pilot: empty').click();

  for (const text of [
    '87.5',
    '87.5',
    '75',
    '',
    '',
    '75',
    '50',
    '50',
    '50',
    '',
    '50',
    '427',
    '300',
  ]) {
    await page.locator('input:focus').fill(text);
    await page.keyboard.press('Enter');
  }

  await expect(page.getByTestId('totals:Take-off')).toContainText(/2,152 kgCG 3\.28[56]\sm/);
  await expect(page.getByTestId('totals:Landing')).toContainText('1,852 kgCG 3.255 m');
});

test('a tile brings its row and maximum load into view, below the verdict', async ({ page }) => {
  await openSoloFlight(page);

  await getButton(page, 'Left hold: empty').tap();

  await expect(getField(page, 'Left hold')).toBeFocused();
  await expect(getField(page, 'Left hold')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Up to 120 kg · station limit')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Weight and CG in limits')).toBeInViewport({ ratio: 1 });
});

test('the hook field stays in view when its first digit adds the released totals', async ({
  page,
}) => {
  await openSoloFlight(page, SWING_HOOK);
  await getButton(page, 'Hook: empty').tap();

  await waitForSelection(page.locator('input:focus'));
  await page.keyboard.type('7');

  await expect(page.getByTestId('totals:Take-off, released')).toBeAttached();
  await expect(getField(page, 'Hook load')).toBeInViewport({ ratio: 1 });
});

for (const [frontSeatLayout, rearSeatLayout] of [
  ['dual', 'four'],
  ['single', 'three'],
]) {
  test(`the ${frontSeatLayout} and ${rearSeatLayout} seat layout has separate 44 pt tiles at 320 pt`, async ({
    page,
  }) => {
    await openSoloFlight(page, { frontSeatLayout, rearSeatLayout, ...SWING_HOOK });
    await getButton(page, 'Swap seats').waitFor();

    const boxes = await page
      .getByRole('group', { name: 'Cabin plan' })
      .getByRole('button')
      .evaluateAll(tiles => tiles.map(tile => tile.getBoundingClientRect().toJSON()));

    const overlapsAnother = box => boxes.some(other => other !== box && doBoxesOverlap(box, other));
    expect(Math.min(...boxes.flatMap(box => [box.width, box.height]))).toBeCloseTo(44);
    expect(boxes.filter(overlapsAnother)).toEqual([]);
  });
}

test('a name that is being typed survives a rotation', async ({ page }) => {
  await openPreview(page, { helicopters: [buildHelicopter()], flights: [buildFlight()] });
  await openTile(page, 'Loading');
  await getButton(page, 'Name and arms of Pilot').tap();
  await getField(page, 'Name').fill('Pilot 1');

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Pilot: Pilot 1, 85 kg')).toBeAttached();
});
