import { expect } from '@playwright/test';
import { button, signIn } from './app';

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches on the drawing in view. `[x, y]` is a place in its pixels; `{x, y}` is on screen. */
export async function driveCanvas(page, { widthPx, heightPx }) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, fingers) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  const visible = (testId) => page.getByTestId(testId).filter({ visible: true });
  const frames = () =>
    page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );

  /** Where the drawing lies, once the marks have been redrawn in register with it. */
  async function sheetBox() {
    await frames();
    await expect
      .poll(async () => {
        const [layers, viewer] = [
          await visible('layers').boundingBox(),
          await visible('viewer').boundingBox(),
        ];
        return Math.max(
          ...['x', 'y', 'width', 'height'].map((side) => Math.abs(layers[side] - viewer[side])),
        );
      })
      .toBeLessThan(0.75);
    return visible('sheet').boundingBox();
  }

  async function locate(...places) {
    const box = await sheetBox();
    return places.map((place) =>
      Array.isArray(place)
        ? {
            x: box.x + (place[0] / widthPx) * box.width,
            y: box.y + (place[1] / heightPx) * box.height,
          }
        : place,
    );
  }

  /** Each entry is where all fingers are at one moment. */
  async function gesture(moments) {
    await touch('touchStart', moments[0]);
    for (const fingers of moments.slice(1)) await touch('touchMove', fingers);
    await touch('touchEnd', []);
    await frames();
  }

  const totalsRow = (name) =>
    page
      .getByRole('region', { name: 'Totals' })
      .getByRole('listitem', { name: new RegExp(`^${name},`) });

  return {
    touch,
    gesture,
    sheetBox,
    locate,
    mode: visible('mode'),
    totalsRow,
    total: (name) => totalsRow(name).getByTestId('quantity'),
    chooseType: (name) => page.getByRole('radio', { name: new RegExp(`^${name}[,、]`) }).tap(),
    async tap(...places) {
      for (const place of await locate(...places)) await gesture([[place]]);
    },
    /** A tap whose finger rolls sideways before it lifts, or rests. */
    async unsteadyTap(place, { roll = 0, restMs = 0 }) {
      const [at] = await locate(place);
      await touch('touchStart', [at]);
      await touch('touchMove', [{ ...at, x: at.x + roll }]);
      await page.waitForTimeout(restMs);
      await touch('touchEnd', []);
    },
    /** A pen through places on screen. `midway` runs while it is down. */
    async pen(path, midway) {
      const send = (type, at) =>
        browser.send('Input.dispatchMouseEvent', {
          ...at,
          type,
          pointerType: 'pen',
          button: 'left',
          clickCount: 1,
        });
      await send('mousePressed', path[0]);
      for (const [index, at] of path.entries()) {
        await send('mouseMoved', at);
        if (index === 1) await midway?.();
      }
      await send('mouseReleased', path.at(-1));
      await frames();
    },
    /** One finger through each place in turn. */
    async drag(places, stepsBetween = 6) {
      const stops = await locate(...places);
      const path = stops
        .slice(1)
        .flatMap((to, leg) =>
          Array.from({ length: stepsBetween }, (_, step) =>
            between(stops[leg], to, (step + 1) / stepsBetween),
          ),
        );
      await gesture([stops[0], ...path].map((finger) => [finger]));
    },
    async pinch(place, scale) {
      const [{ x, y }] = await locate(place);
      const start = scale > 1 ? 20 : 20 / scale;
      await gesture(
        Array.from({ length: 9 }, (_, step) => {
          const reach = start * scale ** (step / 8);
          return [
            { x: x - reach, y },
            { x: x + reach, y },
          ];
        }),
      );
    },
    done: () => button(page, 'Done').tap(),
  };
}

/** Signs in and opens a drawing. */
export async function openCanvas(page, server, drawing) {
  await signIn(page, server, { path: `/drawings/${drawing.id}` });
  await expect(page.getByTestId('sheet').locator('img')).toBeAttached();
  return driveCanvas(page, drawing);
}
