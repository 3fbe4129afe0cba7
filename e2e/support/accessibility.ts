import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_DP = 48;

/** The operating system's dialogs and the browser's map canvas, which the app does not draw. */
const SIMULATED_SELECTOR = '.simulator, .maplibregl-canvas-container';

/** The axe rules that do not apply to a phone app, each with its reason. */
const WEB_ONLY_RULES = {
  region: 'A phone has no landmarks to put content in.',
  'landmark-one-main': 'A phone has no landmarks.',
  'page-has-heading-one': 'The map has no title, and headings have no levels on a phone.',
  'aria-hidden-focus': 'A phone’s screen reader never focuses what is hidden from it.',
  'scrollable-region-focusable': 'A phone’s screen reader scrolls without a tab stop.',
};

async function findAxeViolations(page: Page, isPhoneApp: boolean): Promise<string[]> {
  // The legacy mode runs within the page. The default opens another tab for each analysis.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (isPhoneApp) builder.exclude(SIMULATED_SELECTOR).disableRules(Object.keys(WEB_ONLY_RULES));
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html, any }) => {
      const element = html.replaceAll(/ (class|style|dir)="[^"]*"/g, '').slice(0, 160);
      return `${id}: ${any[0]?.message ?? help}: ${element}`;
    }),
  );
}

function measureControls(page: Page): Promise<{ label: string; width: number; height: number }[]> {
  // react-native-web gives every enabled Pressable a tab index of 0.
  return page.locator('[tabindex="0"], button, input, textarea').evaluateAll(
    (controls, ignoredSelector) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest(ignoredSelector))
        .map((control) => {
          const hitArea = control.querySelector(':scope > [data-hit-area]') ?? control;
          const { width, height } = hitArea.getBoundingClientRect();
          const label = (control.ariaLabel ?? control.textContent).trim();
          return { label, width: Math.round(width), height: Math.round(height) };
        }),
    `${SIMULATED_SELECTOR}, [aria-hidden="true"]`,
  );
}

async function findControlProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const { label, width, height } of await measureControls(page)) {
    const size = `${width} × ${height}`;
    if (label === '') problems.push(`control-label: a control of ${size} has no label`);
    if (Math.min(width, height) < MIN_TARGET_SIZE_DP) {
      problems.push(`touch-target: "${label}" is ${size}, below ${MIN_TARGET_SIZE_DP} dp`);
    }
  }
  return problems;
}

/** Returns one line for each problem. A web page, such as Map Packager, gets all of axe's rules. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const isPhoneApp = await page.evaluate(() => 'previewControl' in window);
  const violations = await findAxeViolations(page, isPhoneApp);
  return isPhoneApp ? [...violations, ...(await findControlProblems(page))] : violations;
}
