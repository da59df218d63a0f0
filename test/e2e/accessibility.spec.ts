import { AxeBuilder } from '@axe-core/playwright';

import { STATE_NAMES, visitState } from './states/visitState';
import { expect, test } from './support/test';

test.describe.configure({ mode: 'parallel' });

for (const stateName of STATE_NAMES) {
  test(`${stateName} has no serious or critical axe finding`, ({ page }) =>
    visitState(page, stateName, async (theme) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect(findings, `findings in the ${theme} theme`).toEqual([]);
    }));
}
