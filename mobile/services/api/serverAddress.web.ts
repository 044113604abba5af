export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;
export const asksForServer: boolean = false;
