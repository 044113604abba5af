/** Native views already move without being painted again. */
export const ownLayer = {};
