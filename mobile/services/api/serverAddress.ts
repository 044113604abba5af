export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
export const asksForServer: boolean = true;
