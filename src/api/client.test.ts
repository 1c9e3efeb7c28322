import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import {createApi, createAnonymousApi} from './client';

const API_URL = 'https://api.varco.test';
const mockServer = new AxiosMockAdapter(axios);

beforeEach(() => mockServer.reset());

describe('createApi', () => {
  it('sends the bearer token', async () => {
    mockServer.onGet().reply(200, {});

    await createApi(API_URL, 'token').getPlace('id');

    expect(mockServer.history.get[0].headers.Authorization).toBe(
      'Bearer token',
    );
  });

  it('reports the rejected token on a 401', async () => {
    mockServer.onGet().reply(401);
    const onUnauthorized = jest.fn();

    await Promise.allSettled([
      createApi(API_URL, 'token', onUnauthorized).getPlace('id'),
    ]);

    expect(onUnauthorized).toHaveBeenCalledWith('token');
  });
});

describe('createAnonymousApi', () => {
  it('sends no token while a member client exists', async () => {
    mockServer.onGet().reply(200, {});
    createApi(API_URL, 'token');

    await createAnonymousApi(API_URL).listPlaces({bbox: '9,45,10,46'});

    expect(mockServer.history.get[0].headers.Authorization).toBeUndefined();
  });

  it('repeats a list parameter without brackets', async () => {
    mockServer.onGet().reply(200, {});

    await createAnonymousApi(API_URL).listPlaces({
      bbox: '9,45,10,46',
      feature: ['ramp', 'lift'],
    });

    expect(axios.getUri(mockServer.history.get[0])).toContain(
      'feature=ramp&feature=lift',
    );
  });
});
