/** A browser that is short of room may otherwise clear unsent work. Plain HTTP cannot ask. */
export const askToPersist = (): void => void navigator.storage?.persist().catch(() => false);
