type Text = Record<string, string>;

/** Japanese has no singular, so it leaves out the `_one` keys. */
type Japanese<English extends Text> = Record<Exclude<keyof English, `${string}_one`>, string>;

/** One feature's words. The compiler checks that each has its translation. */
export const defineText = <English extends Text>(en: English, ja: Japanese<English>) => ({
  en,
  ja,
});
