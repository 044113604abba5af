import { createClient } from './createClient';

/** Calls the server as the signed-in member. Paths are under `/api`; failures are `ApiError`. */
export const api = createClient();
