/** Lets the browser move an element during a gesture without painting it again. */
export const ownLayer = { willChange: 'transform' };
