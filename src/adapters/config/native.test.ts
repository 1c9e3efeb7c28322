import Config from 'react-native-config';

import {readNativeConfig} from './native';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    API_URL: 'https://api.example.com/',
    DEFAULT_LATITUDE: '42.5',
    DEFAULT_LONGITUDE: '12.5',
    DEFAULT_ZOOM: '5',
    OPERATOR_NAME: 'Operator',
    OPERATOR_EMAIL: 'privacy@example.com',
  });
});

it('removes the trailing slash of API_URL', () => {
  expect(readNativeConfig().apiUrl).toBe('https://api.example.com');
});

it('reads the default camera', () => {
  expect(readNativeConfig().defaultCamera).toEqual({
    center: {lat: 42.5, lng: 12.5},
    zoom: 5,
  });
});

it('names a missing setting', () => {
  Config.API_URL = '';

  expect(readNativeConfig).toThrow('API_URL is missing');
});

it('rejects a decimal comma', () => {
  Config.DEFAULT_LATITUDE = '42,5';

  expect(readNativeConfig).toThrow('DEFAULT_LATITUDE (42,5) must be a number');
});
