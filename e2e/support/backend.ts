import {type APIRequestContext, expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {Coordinate} from '@/utils/geometry';

import type {Mail} from '../../dev/preview/devApi';
import type {Session} from '../../dev/preview/device/storageKeys';

export type Member = Session;

export interface PlaceOptions {
  name?: string;
  /** OpenStreetMap tags. The default is a café; any `tags` must name the kind of place. */
  tags?: Record<string, string>;
  eastMeters?: number;
  northMeters?: number;
}

export interface TestPlace extends Coordinate {
  id: string;
  name: string;
  /** The centre of the place's own area, where no other test has places. */
  areaCentre: Coordinate;
}

/** Wide enough that neighbouring places stay out of clusters at street zoom. */
const PLACE_SPACING_METERS = 110;
const DEFAULT_OFFSETS = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
] as const;

export function createEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges a test's data through the real API and the dev server's own routes. */
export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the parsed response, or undefined for a 204. Throws on an error status. */
  async call<Result>(
    method: string,
    path: string,
    {member, body}: {member?: Member; body?: object} = {},
  ): Promise<Result> {
    const response = await this.request.fetch(path, {
      method,
      data: body,
      headers: member && {Authorization: `Bearer ${member.token}`},
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }

  /** Returns a new member with a session, or a new session for an existing `email`. */
  async createMember({
    email = createEmail(),
    displayName = 'Alessia',
    role = 'member',
  } = {}): Promise<Member> {
    return this.call('POST', '/dev/members', {
      body: {email, displayName, role},
    });
  }

  /** Imports places around a new centre; place N is at "Via delle Prove N, Collaudo". */
  async createPlaces<const Options extends PlaceOptions[]>(
    optionsList: Options,
  ): Promise<{[Index in keyof Options]: TestPlace}> {
    const places = optionsList.map((options, index) => {
      const [column, row] = DEFAULT_OFFSETS[index % DEFAULT_OFFSETS.length]!;
      const {
        name = `Caffè Prova ${index + 1}`,
        tags = {amenity: 'cafe'},
        eastMeters = column * PLACE_SPACING_METERS,
        northMeters = row * PLACE_SPACING_METERS,
      } = options;
      return {
        name,
        tags: {...(name && {name}), ...tags},
        eastMeters,
        northMeters,
      };
    });
    const area = await this.call<{
      centre: Coordinate;
      places: (Coordinate & {id: string})[];
    }>('POST', '/dev/areas', {body: {places}});
    return area.places.map((place, index) => ({
      ...place,
      name: places[index]!.name,
      areaCentre: area.centre,
    })) as {[Index in keyof Options]: TestPlace};
  }

  /** Imports one place, 110 m north of its area's centre. */
  async createPlace(options: PlaceOptions = {}): Promise<TestPlace> {
    const [place] = await this.createPlaces([options]);
    return place;
  }

  /** Returns the id of a place of the sample town. Tests share it, so they only read it. */
  async findSamplePlaceId(name: string): Promise<string> {
    const query = new URLSearchParams({q: `${name} Valserena`});
    const {suggestions} = await this.call<{
      suggestions: {name: string; placeId: string | null}[];
    }>('GET', `/search?${query}`);
    const placeId = suggestions.find(item => item.name === name)?.placeId;
    if (!placeId) {
      throw new Error(`The sample town has no place named ${name}`);
    }
    return placeId;
  }

  /** Posts a review with score 5 unless `content` says otherwise, by a new member by default. */
  async createReview(
    place: {id: string},
    content: Record<string, string | number | boolean> = {},
    author?: Member,
  ): Promise<{id: string; author: Member}> {
    const member = author ?? (await this.createMember());
    const visitDate = new Date().toISOString().slice(0, 10);
    const {review} = await this.call<{review: {id: string}}>(
      'POST',
      '/reviews',
      {member, body: {placeId: place.id, score: 5, visitDate, ...content}},
    );
    return {id: review.id, author: member};
  }

  /** Posts one review per score, each by a new member, in order. */
  async createReviews(
    place: {id: string},
    scores: number[],
    content: Record<string, string | number | boolean> = {},
  ) {
    const reviews = [];
    for (const score of scores) {
      reviews.push(await this.createReview(place, {...content, score}));
    }
    return reviews;
  }

  /** Waits for mail to `email`, and returns the code in the latest message. */
  async readSignInCode(email: string): Promise<string> {
    const path = `/dev/mailbox?${new URLSearchParams({recipient: email})}`;
    const readCode = async () =>
      (await this.call<Mail[]>('GET', path))[0]?.code;
    await expect.poll(readCode).toBeTruthy();
    return (await readCode())!;
  }

  /** Pushes a notification to `member`, whatever their preferences. */
  async sendNotification(
    member: Member,
    type: 'placeUpdate' | 'badgeAwarded' | 'reminder',
  ): Promise<void> {
    await this.call('POST', '/dev/notifications', {member, body: {type}});
  }
}
