import axios, { AxiosError } from 'axios';

/** Answers the app's requests by "METHOD /path". A route without an answer is unreachable. */
export const network = { routes: {}, requests: [] };

axios.defaults.adapter = async (config) => {
  network.requests.push(config);
  const method = config.method.toUpperCase().replace('HEAD', 'GET');
  const answer = network.routes[`${method} ${config.url}`];
  if (!answer) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { status: 200, headers: {}, config, ...(await answer(config)) };
  if (response.status >= 400)
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, response);
  return response;
};
