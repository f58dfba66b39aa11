import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/styles/metrics';

// Screens lower in the stack stay in the document, hidden.
const HIDDEN_SELECTOR = '[aria-hidden="true"]';
const CONTROL_SELECTOR = [
  'input, textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role="${role}"]`),
].join(', ');
const MAX_EXCERPT_LENGTH = 160;

/** Lists serious and critical axe violations, of every WCAG AA rule or only of `ruleId`. */
export async function findAxeViolations(page: Page, ruleId?: string) {
  // Legacy mode runs in the page itself. The default opens a second page for each analysis.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (
    ruleId ? builder.withRules(ruleId) : builder.withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => {
        const excerpt = node.html.replace(/ (class|style)="[^"]*"/g, '');
        const summary = node.failureSummary?.split('\n')[1]?.trim();
        return `axe ${id}: ${excerpt.slice(0, MAX_EXCERPT_LENGTH)} (${summary})`;
      }),
    );
}

/** Lists controls that have no name or are smaller than the touch target. */
export function findControlDefects(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], { hiddenSelector, minSize }) =>
      controls
        .filter(control => control.offsetWidth > 0 && !control.closest(hiddenSelector))
        .flatMap(control => {
          const name = control.ariaLabel ?? control.innerText.trim();
          const { offsetWidth: width, offsetHeight: height } = control;
          if (!name) {
            return [`unnamed control: ${control.role ?? control.tagName}`];
          }
          return Math.min(width, height) < minSize
            ? [`small control: ${JSON.stringify(name)} is ${width} x ${height}`]
            : [];
        }),
    { hiddenSelector: HIDDEN_SELECTOR, minSize: sizes.touchTarget },
  );
}

/** Lists text that crosses the left or right edge outside a horizontal scroll view. */
export function findHorizontalOverflow(page: Page) {
  return page.locator('[dir="auto"]').evaluateAll(
    (texts: HTMLElement[], hiddenSelector) =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          if (text.closest(hiddenSelector) || (left > -1 && right < window.innerWidth + 1)) {
            return false;
          }
          let ancestor = text.parentElement;
          while (ancestor && getComputedStyle(ancestor).overflowX !== 'auto') {
            ancestor = ancestor.parentElement;
          }
          return ancestor === null;
        })
        .map(text => `horizontal overflow: ${JSON.stringify(text.innerText)}`),
    HIDDEN_SELECTOR,
  );
}
