import { expect } from '@playwright/test';
import { findLayoutDefects } from './findLayoutDefects';
import { test } from './preview';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Covers a layout pass and the stack's transition. */
const RENDER_DELAY_MS = 350;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

/**
 * Declares a test that reaches a state with prepareState(page), then saves it in light and dark for
 * each viewport, as build/screenshots/<viewport>-<scheme>/<stateName>.png. It fails on a
 * layout defect.
 */
export function captureState(stateName, prepareState) {
  test(stateName, async ({ page }, { project }) => {
    const viewports = project.metadata.textScale ? { 'large-text': VIEWPORTS.phone } : VIEWPORTS;
    await prepareState(page);
    await page.locator('#root >> text=/./').first().waitFor({ state: 'attached' });
    await page.evaluate(() => document.fonts.ready);
    for (const [viewportName, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${viewportName}-${colorScheme}/${stateName}.png`,
        });
      }
      expect.soft(await page.evaluate(findLayoutDefects), viewportName).toEqual([]);
    }
  });
}
