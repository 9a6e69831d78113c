import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Finds the amounts that are cut short, and the texts that stick out of their container. */
export function listLayoutProblems(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]').evaluateAll((texts) =>
    texts.flatMap((text) => {
      if (!text.textContent) return [];
      const isAmount = getComputedStyle(text).fontVariantNumeric === 'tabular-nums';
      if (isAmount && text.scrollWidth > text.clientWidth + 1) return `cut amount: ${text.textContent}`;
      const { right } = text.getBoundingClientRect();
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') break;
        const bounds = parent.getBoundingClientRect();
        if (bounds.width > 0 && right > bounds.right + 8) return `overflowing text: ${text.textContent}`;
      }
      return [];
    }),
  );
}
