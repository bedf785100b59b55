import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { TOURS, takeTour } from './support/tour.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SETUPS = [
  { language: 'fr', locale: 'fr-FR', viewport: { width: 320, height: 568 } },
  { language: 'en', locale: 'en-GB', viewport: { width: 430, height: 932 } },
];

for (const { language, ...device } of SETUPS) {
  test.describe(`${language}, ${device.viewport.width} pt`, () => {
    test.use(device);
    test.slow();

    for (const tour of Object.keys(TOURS)) {
      test(`no screen of the ${tour} tour breaks WCAG A or AA`, async ({ phone, page, server }) => {
        async function onStop(screen) {
          const { violations } = await new AxeBuilder({ page })
            .withTags(WCAG_A_AND_AA)
            .setLegacyMode()
            .analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
              screen,
            )
            .toEqual([]);
        }
        await takeTour(tour, { phone, server, language, onStop });
      });
    }
  });
}
