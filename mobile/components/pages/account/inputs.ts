/** For addresses and passwords, which a keyboard must not correct. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
