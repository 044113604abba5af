/** A tablet never clears an app's documents. */
export const askToPersist = (): void => {};
