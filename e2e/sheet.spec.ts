import {dragPointer, pressButton} from '@skyperch/e2e/support/field';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, test} from '@skyperch/e2e/support/test';

test.use({reducedMotion: 'no-preference'});

test('an animated sheet closes when it is dragged down', async ({page}) => {
  await page.goto('/?product=c13&layers=states');
  await pressButton(page, /^Layers, /);
  const heading = page.getByRole('heading', {name: 'Layers', exact: true});
  await expect.poll(async () => (await heading.boundingBox())!.y).toBeLessThan(0.52 * SCREEN_SIZES.phone.height);
  const {x, y} = (await heading.boundingBox())!;

  await dragPointer(page, [x + 100, y], [x + 100, y + 150], [x + 100, y + 330]);

  await expect(heading).toBeHidden();
});
