import AxeBuilder from '@axe-core/playwright';

/**
 * Legacy mode runs axe in the page itself, where the default mode opens a second page for each analysis.
 * Every rule runs; `resultTypes` only omits the details of the elements that pass.
 */
function createAxeBuilder(page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

/** Returns each violated axe rule with the selectors of the elements that violate it. */
export async function listAccessibilityViolations(page) {
  const { violations } = await createAxeBuilder(page).analyze();
  return violations.map(({ id, nodes }) => ({ id, targets: nodes.flatMap((node) => node.target) }));
}

/** Returns one line per element that violates a serious or critical axe rule, in the light or the dark color scheme. */
export async function listSeriousViolations(page) {
  const lightResults = await createAxeBuilder(page).analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  // The markup is the same in both color schemes, so only the contrast rule runs again.
  const darkResults = await createAxeBuilder(page).withRules('color-contrast').analyze();
  await page.emulateMedia({ colorScheme: 'light' });
  return [...lightResults.violations, ...darkResults.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
