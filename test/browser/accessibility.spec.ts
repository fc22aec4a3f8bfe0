import AxeBuilder from '@axe-core/playwright';

import { isFfmpegMissing } from '../support/ffmpeg.ts';
import { expect, test } from './support/fixtures.ts';
import { TOURS } from './support/tours.ts';

/** Text that is still fading in has less contrast than it will have. */
const FADE_DURATION_MS = 400;

// A failed import deletes its thumbnail, which the progress screen may be loading.
test.use({ allowsFailedRequests: true });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious problem on the ${tourName} screens`, async ({ phone }) => {
    test.skip(isFfmpegMissing && ['import', 'cooking'].includes(tourName), 'ffmpeg is missing');
    test.slow();
    await runTour(phone, async (screenName) => {
      await phone.page.waitForTimeout(FADE_DURATION_MS);
      const { violations } = await new AxeBuilder({ page: phone.page })
        .include('body')
        .setLegacyMode()
        .analyze();
      const problems = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(problems, screenName).toEqual([]);
    });
  });
}
