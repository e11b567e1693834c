import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const NARROW_VIEWPORT = { width: 320, height: 640 };
const WIDE_VIEWPORT = { width: 430, height: 932 };
const LARGE_TEXT_SCALE = 1.3;

/** First waits for animations to end: 8 frames without a DOM change, or 90 frames in all. */
async function writeScreenshot(page: Page, fileName: string) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 90 && unchangedFrameCount++ < 8; frame += 1) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function expectNoSeriousViolations(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch and has no Tab key.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, screenName).toEqual([]);
}

/** Enlarges text as the phone's text size setting does, which the browser does not have. */
function scaleText(page: Page, scale: number) {
  const rules = Array.from({ length: 60 }, (_, size) => [
    `[style*="font-size: ${size}px"]:not([style*="MaterialDesignIcons"]) { font-size: ${size * scale}px !important; }`,
    `[style*="line-height: ${size}px"] { line-height: ${size * scale}px !important; }`,
  ]);
  return page.addStyleTag({ content: rules.flat().join('\n') });
}

/** Writes the current screen in light and dark, wide, and narrow with large text, and runs axe. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
    await expectNoSeriousViolations(page, `${name}-${colorScheme}`);
  }

  const viewport = page.viewportSize()!;
  await page.setViewportSize(WIDE_VIEWPORT);
  await writeScreenshot(page, `${name}-wide`);
  await page.setViewportSize(NARROW_VIEWPORT);
  const largeTextStyle = await scaleText(page, LARGE_TEXT_SCALE);
  await writeScreenshot(page, `${name}-narrow`);
  await largeTextStyle.evaluate((element: Element) => element.remove());
  await page.setViewportSize(viewport);
}
