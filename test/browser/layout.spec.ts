import { expect, test } from './fixtures';
import { getBoard, getButton, tapButtons, tapPoints } from './pageActions';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function countScrollingElements(page) {
  return page
    .locator('div')
    .evaluateAll(
      (elements) =>
        elements.filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            element.scrollHeight > element.clientHeight,
        ).length,
    );
}

/** Returns `measureState()` in the game, after Tally and in correction. */
async function measureEachMode(page, measureState) {
  const measurements = [await measureState()];
  await tapButtons(page, 'Score', 'Tally');
  measurements.push(await measureState());
  await tapButtons(page, 'Correct');
  return [...measurements, await measureState()];
}

for (const viewport of VIEWPORTS) {
  test.describe(`the editor at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => tapPoints(page, 'D4'));

    test('keeps the board still when the mode changes', async ({ page }) => {
      const [gameBox, ...otherBoxes] = await measureEachMode(page, () =>
        getBoard(page).boundingBox(),
      );

      expect(otherBoxes).toEqual([gameBox, gameBox]);
    });

    test('does not scroll', async ({ page }) => {
      expect(await measureEachMode(page, () => countScrollingElements(page))).toEqual([0, 0, 0]);
    });

    test('does not put Pass where Resume, Cancel or Confirm was', async ({ page }) => {
      const passBox = await getButton(page, 'Pass').boundingBox();
      await tapButtons(page, 'Score');
      const resumeBox = await getButton(page, 'Resume').boundingBox();
      await tapButtons(page, 'Correct');
      const cancelBox = await getButton(page, 'Cancel').boundingBox();
      const confirmBox = await getButton(page, 'Confirm').boundingBox();

      expect(
        [resumeBox, cancelBox, confirmBox].filter((box) => areOverlapping(box, passBox)),
      ).toEqual([]);
    });
  });
}
