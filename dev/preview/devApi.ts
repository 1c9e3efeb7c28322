import type {Notification, PublicPlace} from '@/api/generated/model';
import type {Coordinate} from '@/utils/geometry';

export interface DevEnvironment {
  centre: Coordinate;
  testLogins: {email: string; displayName: string; role: string}[];
}

export interface Mail {
  index: number;
  recipient: string;
  subject: string;
  code: string | null;
}

export type PushEvent =
  | {name: 'notification'; payload: Notification}
  | {name: 'placeChanged'; payload: PublicPlace};

export interface PushEventPage {
  events: PushEvent[];
  nextIndex: number;
}

/** Calls a route of dev/server/routes.py. Uses `fetch`, which the offline switch leaves alone. */
export async function requestDevApi<Result>(
  path: string,
  init?: RequestInit,
): Promise<Result> {
  const response = await fetch(`/dev${path}`, init);
  if (!response.ok) {
    throw new Error(`/dev${path} returned status ${response.status}`);
  }
  return response.json();
}

export function postDevApi<Result>(path: string, body: object, token?: string) {
  return requestDevApi<Result>(path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(body),
  });
}
