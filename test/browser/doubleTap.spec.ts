import { expect, test } from './fixtures';
import { getButton, tapPoints } from './pageActions';

test('a double tap on Correct does not press Confirm', async ({ page }) => {
  await tapPoints(page, 'D4');
  await getButton(page, 'Correct').tap({ trial: true });
  const { x, y, width, height } = await getButton(page, 'Correct').boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await page.touchscreen.tap(x + width * 0.75, y + height / 2);

  await expect(getButton(page, 'Confirm')).toBeVisible();
});
