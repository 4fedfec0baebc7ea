import AxeBuilder from '@axe-core/playwright';

/** Returns each violated axe rule with the selectors of the elements that violate it. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => ({ id, targets: nodes.flatMap((node) => node.target) }));
}
