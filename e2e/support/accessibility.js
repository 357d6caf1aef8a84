import { AxeBuilder } from '@axe-core/playwright';

import { typography } from '../../frontend/styles/theme';

const LAYOUT_DELAY_MS = 800;
const REPORTED_IMPACTS = ['serious', 'critical'];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A native scroll view needs no tab stop; this rule describes only its browser rendering.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Return one line for each element of `page` with a serious or critical axe violation. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' ')),
    );
}

/**
 * Emulate the system's 200% text size in a new `viewport`. react-native-web ignores
 * `maxFontSizeMultiplier`, so the limits of AppText and TabBar are applied here by font size.
 */
export async function enlargeText(page, viewport) {
  await page.evaluate(() => {
    globalThis.fanlightFontScale = 2;
  });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const fontSizes = { display: typography.statistic.fontSize, tabLabel: typography.tabLabel.fontSize };
  await page.evaluate(({ display, tabLabel }) => {
    const measurements = [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => !element.closest('[aria-hidden="true"], [role="progressbar"]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const smallTextScale = fontSize === tabLabel ? 1.2 : 2;
      const scale = fontSize >= display ? 1.4 : smallTextScale;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, fontSizes);
}
