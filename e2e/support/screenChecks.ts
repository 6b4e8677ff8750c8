import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=checkbox], [role=radio]';

/** Returns the serious and critical findings of `ruleIds`, or of every rule that suits a phone. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    // A phone scrolls by touch or by screen reader gesture, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Measures each control's own box. `hitSlop` does not count, since screen readers ignore it. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
              `${offsetWidth} × ${offsetHeight} target: ${ariaLabel ?? textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Returns text cut by the side of the screen or of a card, unless it scrolls or is ellipsized. */
export function findClippedText(page: Page): Promise<string[]> {
  // react-native-web sets `dir` on each outermost Text.
  return page
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll((textElements) =>
      textElements.flatMap((textElement) => {
        let container: Element = textElement;
        while (getComputedStyle(container).overflowX === 'visible' && container.parentElement) {
          container = container.parentElement;
        }
        const { overflowX, textOverflow } = getComputedStyle(container);
        const range = new Range();
        range.selectNodeContents(textElement);
        const text = range.getBoundingClientRect();
        const bounds = container.getBoundingClientRect();
        const isOutside = text.left < bounds.left - 1 || text.right > bounds.right + 1;
        const isIntended = overflowX === 'auto' || textOverflow === 'ellipsis';
        return isOutside && !isIntended ? [`clipped text: ${textElement.textContent}`] : [];
      }),
    );
}
