import { expect } from '@playwright/test';
import { button, field } from './app';
import { driveCanvas } from './canvas';

/** Passes through the close look at each end, where the screen asks for it. */
export async function saveScale(page) {
  if (await button(page, 'Check the ends').isVisible()) {
    await button(page, 'Check the ends').tap();
    await button(page, 'Next end').tap();
  }
  await button(page, 'Save').tap();
}

export async function enterScale(page, drawing, ends, distance) {
  await expect(field(page, 'Distance in metres')).toBeVisible();
  await (await driveCanvas(page, drawing)).tap(...ends);
  await field(page, 'Distance in metres').fill(distance);
  await saveScale(page);
}

/** Drags one finger across Turn and crop's picture, between two places given as fractions of it. */
export async function cropTo(page, [left, top, right, bottom]) {
  const stage = page.getByTestId('crop');
  await expect(stage.locator('svg')).toBeVisible();
  const { x, y, width, height } = await stage.getByTestId('picture').boundingBox();
  const { gesture } = await driveCanvas(page, {});
  await gesture(
    [0, 0.1, 0.5, 1].map((share) => [
      {
        x: x + (left + (right - left) * share) * width,
        y: y + (top + (bottom - top) * share) * height,
      },
    ]),
  );
}
