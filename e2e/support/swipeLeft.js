const SWIPE_DISTANCE = 180;
const STEP_COUNT = 8;

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: STEP_COUNT });
  await page.mouse.up();
}
