import { button, expect, sheet, signIn, test } from './support/app';

test('a sheet follows a keyboard or a turned screen', async ({ page, server, api }) => {
  const property = await api.addProperty();
  await api.save('settlementItem', { propertyId: property.id, item: 'Pinning' });
  await signIn(page, server, { path: `/properties/${property.id}/settlement` });
  await button(page, /Pinning/).tap();
  const [title, save] = [sheet(page).getByRole('heading'), button(sheet(page), 'Save')];
  await expect(save).toBeInViewport({ ratio: 1 });

  for (const height of [470, 820, 400]) {
    await page.setViewportSize({ width: 1180, height });
    await expect(async () => {
      for (const part of [title, save]) {
        await part.scrollIntoViewIfNeeded();
        await expect(part).toBeInViewport({ ratio: 1, timeout: 1000 });
      }
    }).toPass({ timeout: 10_000 });
  }
});
