import { expect } from '@playwright/test';
import { SURVEY_FLIGHT, SURVEY_HELICOPTER } from '../../dev/samples/sampleFleet';
import { dragByTouch } from '../support/dragByTouch';
import { getButton, getField, openPreview, openTile, test } from '../support/preview';

const SMALL_PHONE = { width: 320, height: 568 };
/** 390 × 844 less the status bar and the home indicator, which the preview does not have. */
const PHONE_SAFE_AREA = { width: 390, height: 763 };

async function openPerformance(page, query = {}) {
  await openPreview(page, { helicopters: [SURVEY_HELICOPTER], flights: [SURVEY_FLIGHT] }, query);
  await openTile(page, 'Performance');
}

/** Returns the plot area, once its layout is stable. */
async function openCeilingGraph(page) {
  await openPerformance(page);
  await page.getByRole('tab', { name: 'OGE ceiling' }).click();
  const plotArea = page.getByTestId('chart-drag-area');
  await plotArea.hover();
  return plotArea;
}

/** The axes run from −40 to +50 °C and from −1,000 to 24,500 ft. */
function getGraphPoint({ x, y, width, height }, pressureAltitudeFt, oatC) {
  return {
    x: x + (width * (oatC + 40)) / 90,
    y: y + (height * (24500 - pressureAltitudeFt)) / 25500,
  };
}

function getSlider(page, name) {
  return page.getByRole('slider', { name });
}

test('the sliders and results follow a touch drag on the ceiling graph', async ({ page }) => {
  const box = await (await openCeilingGraph(page)).boundingBox();

  await dragByTouch(page, getGraphPoint(box, 2000, -35), getGraphPoint(box, 10000, 20));

  await expect(getSlider(page, 'Pressure altitude')).toHaveAttribute('aria-valuetext', '10,000 ft');
  await expect(getSlider(page, 'OAT')).toHaveAttribute('aria-valuetext', '+20 °C');
  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(getButton(page, /^OGE max weight,/)).toContainText('2,105 kg');
});

test('a vertical drag on the ceiling graph does not scroll', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  const plotArea = await openCeilingGraph(page);
  const box = await plotArea.boundingBox();

  await dragByTouch(page, getGraphPoint(box, 0, 30), getGraphPoint(box, 23000, 30));

  await expect(getSlider(page, 'Pressure altitude')).toHaveAttribute('aria-valuetext', '20,000 ft');
  expect(await plotArea.boundingBox()).toEqual(box);
});

test('a vertical drag beside the ceiling graph scrolls', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  const plotArea = await openCeilingGraph(page);
  const { x, y, height } = await plotArea.boundingBox();

  await dragByTouch(page, { x: x - 30, y: y + height }, { x: x - 30, y });

  await expect.poll(async () => (await plotArea.boundingBox()).y).toBeLessThan(y);
  await expect(getSlider(page, 'Pressure altitude')).toHaveAttribute('aria-valuetext', '10,300 ft');
});

test('the results follow a touch drag on the OAT slider', async ({ page }) => {
  await openPerformance(page);
  await getSlider(page, 'OAT').hover();
  const { x, y, width, height } = await getSlider(page, 'OAT').boundingBox();
  const trackY = y + height / 2;

  await dragByTouch(page, { x: x + width * 0.6, y: trackY }, { x: x + width, y: trackY });

  await expect(getSlider(page, 'OAT')).toHaveAttribute('aria-valuetext', '+50 °C');
  await expect(page.getByText('Out of chart', { exact: true })).toHaveCount(6);
});

test('all six results and both sliders are in view on a phone', async ({ page }) => {
  await page.setViewportSize(PHONE_SAFE_AREA);
  await openPerformance(page);

  await expect(getButton(page, /^IGE max weight,/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^Fuel consumption,/)).toBeInViewport({ ratio: 1 });
  await expect(getSlider(page, 'OAT')).toBeInViewport({ ratio: 1 });
});

test('the keyboard leaves the time to the hover point in view', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openPerformance(page, { keyboard: 'true' });

  await getField(page, 'Time to hover point').fill('30');

  await expect(getField(page, 'Time to hover point')).toBeInViewport({ ratio: 1 });
});
