type Text = Record<string, string>;

/** Japanese has no singular, so it leaves out the `_one` keys. */
type Japanese<English extends Text> = Record<Exclude<keyof English, `${string}_one`>, string>;

/** Hermes has no plural rules, so i18next asks for `_one` there whatever the language. */
const withSingulars = (text: Text): Text =>
  Object.fromEntries(
    Object.entries(text).flatMap(([key, words]) => [
      [key, words],
      [key.replace(/_other$/, '_one'), words],
    ]),
  );

/** One feature's words. The compiler checks that each has its translation. */
export const defineText = <English extends Text>(en: English, ja: Japanese<English>) => ({
  en,
  ja: withSingulars(ja),
});
