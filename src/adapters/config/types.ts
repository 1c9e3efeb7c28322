import type {Camera} from '@/utils/geometry';

export interface AppConfig {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  /** Shown when there is neither a location fix nor a stored viewport. */
  defaultCamera: Camera;
  operatorName: string;
  operatorEmail: string;
  platform: 'ios' | 'android';
}
