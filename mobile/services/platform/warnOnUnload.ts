/** A tablet has no tab to close. Returns how to stop warning. */
export const warnOnUnload = (): (() => void) => () => {};
