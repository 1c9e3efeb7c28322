import {Platform} from 'react-native';
import Config from 'react-native-config';

import type {AppConfig} from './types';

function readSetting(name: string): string {
  const value = Config[name]?.trim();
  if (!value) {
    throw new Error(`${name} is missing from .env; see .env.example`);
  }
  return value;
}

function readNumberSetting(name: string): number {
  const text = readSetting(name);
  if (!Number.isFinite(Number(text))) {
    throw new Error(`${name} (${text}) must be a number with a decimal point`);
  }
  return Number(text);
}

/** Reads the values that react-native-config compiled in from `.env`. */
export function readNativeConfig(): AppConfig {
  return {
    apiUrl: readSetting('API_URL').replace(/\/+$/, ''),
    defaultCamera: {
      center: {
        lat: readNumberSetting('DEFAULT_LATITUDE'),
        lng: readNumberSetting('DEFAULT_LONGITUDE'),
      },
      zoom: readNumberSetting('DEFAULT_ZOOM'),
    },
    operatorName: readSetting('OPERATOR_NAME'),
    operatorEmail: readSetting('OPERATOR_EMAIL'),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
