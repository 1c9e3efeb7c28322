import axios, {isAxiosError} from 'axios';

import {getVarcoApi} from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;

type GeneratedApi = ReturnType<typeof getVarcoApi>;

/** Operations whose parameters hold coordinates. They must never carry the token. */
type LocationOperation =
  'listPlaces' | 'listNearbyPlaces' | 'searchSuggestions';

/** `getPlace` is here for the saved places, which are as private as a position. */
export type AnonymousApi = Pick<GeneratedApi, LocationOperation | 'getPlace'>;
export type Api = Omit<GeneratedApi, LocationOperation>;

function createAxiosInstance(apiUrl: string) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The default writes `feature[]=`, which the server ignores.
    paramsSerializer: {indexes: null},
  });
}

export function createAnonymousApi(apiUrl: string): AnonymousApi {
  return getVarcoApi(createAxiosInstance(apiUrl));
}

/** The client keeps `token` for its lifetime, so a request never goes out under a later account. */
export function createApi(
  apiUrl: string,
  token: string | null,
  onUnauthorized?: (rejectedToken: string) => void,
): Api {
  const instance = createAxiosInstance(apiUrl);
  if (token !== null) {
    instance.defaults.headers.common.Authorization = `Bearer ${token}`;
    instance.interceptors.response.use(undefined, (error: unknown) => {
      if (isAxiosError(error) && error.response?.status === 401) {
        onUnauthorized?.(token);
      }
      throw error;
    });
  }
  return getVarcoApi(instance);
}
