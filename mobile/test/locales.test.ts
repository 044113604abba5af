test.each([
  ['ja', '1 枚', '2 枚'],
  ['en', '1 sheet', '2 sheets'],
])('%s counts read right without plural rules, as on Hermes', async (language, one, two) => {
  jest.resetModules();
  jest.replaceProperty(global, 'Intl', {
    NumberFormat: Intl.NumberFormat,
    getCanonicalLocales: Intl.getCanonicalLocales,
  });
  await require('@/locales').i18n.changeLanguage(language);
  const { quantityText } = require('@/services/quantityText');
  expect([quantityText(1, 'sheet'), quantityText(2, 'sheet')]).toEqual([one, two]);
});
