import type {AxiosRequestConfig} from 'axios';

import type {Review} from '@/api/generated/model';

import {PLACE_ID, buildPlace, buildReview} from './factories';
import {mockServer} from './render';

/** Status, body and headers. */
type Reply = [number, object?, Record<string, string>?];

type Operation = 'create' | 'update' | 'delete' | 'upload' | 'deletePhoto';

/** `lostResponse` applies the request, then fails it with a network error. */
type Fault = Reply | 'lostResponse';

export interface ReviewServer {
  /** The default place's reviews. */
  reviews: Review[];
  /** Makes the next request of `operation` fail. Repeated calls add up. */
  failNext: (operation: Operation, fault: Fault) => void;
  /** Holds the next request of `operation` until the returned function is called. */
  holdNext: (operation: Operation) => () => void;
}

function getMemberId({headers}: AxiosRequestConfig): string {
  return String(headers?.Authorization).replace('Bearer token-', '');
}

function getPathId({url = ''}: AxiosRequestConfig): string | undefined {
  return url.split('/')[2];
}

/** Answers the review and photo routes of `mockServer` from memory, for the default place. */
export function startReviewServer(reviews: Review[] = []): ReviewServer {
  const faults: Record<Operation, Fault[]> = {
    create: [],
    update: [],
    delete: [],
    upload: [],
    deletePhoto: [],
  };
  const holds: Partial<Record<Operation, Promise<void>>> = {};

  const findOwnReview = (request: AxiosRequestConfig) =>
    reviews.find(({userId}) => userId === getMemberId(request));
  const buildCard = (request: AxiosRequestConfig) =>
    buildPlace({ownReview: findOwnReview(request) ?? null});

  const addFaults =
    (operation: Operation, handle: (request: AxiosRequestConfig) => Reply) =>
    async (request: AxiosRequestConfig): Promise<Reply> => {
      const hold = holds[operation];
      delete holds[operation];
      await hold;
      const fault = faults[operation].shift();
      if (Array.isArray(fault)) {
        return fault;
      }
      const reply = handle(request);
      if (fault === 'lostResponse') {
        throw new Error('Network Error');
      }
      return reply;
    };

  mockServer
    .onGet(`/places/${PLACE_ID}`)
    .reply(request => [200, buildCard(request)]);
  mockServer.onPost('/reviews').reply(
    addFaults('create', request => {
      const existingReview = findOwnReview(request);
      if (existingReview) {
        return [409, {code: 'review_exists', reviewId: existingReview.id}];
      }
      const userId = getMemberId(request);
      const review = buildReview({...JSON.parse(request.data), userId});
      reviews.push(review);
      return [201, {review, place: buildCard(request)}];
    }),
  );
  mockServer.onPut(/^\/reviews\//).reply(
    addFaults('update', request => {
      const review = reviews.find(({id}) => id === getPathId(request));
      if (review === undefined) {
        return [404, {code: 'not_found'}];
      }
      Object.assign(review, JSON.parse(request.data));
      return [200, {review, place: buildCard(request)}];
    }),
  );
  mockServer.onDelete(/^\/reviews\//).reply(
    addFaults('delete', request => {
      const index = reviews.findIndex(({id}) => id === getPathId(request));
      if (index === -1) {
        return [404, {code: 'not_found'}];
      }
      reviews.splice(index, 1);
      return [200, {place: buildCard(request)}];
    }),
  );
  mockServer.onPost(/\/photos$/).reply(
    addFaults('upload', request => {
      const [id, label] = ['id', 'label'].map(name => request.data.get(name));
      const url = `https://photos.test/${id}`;
      const photo = {id, label, url, thumbnailUrl: url};
      findOwnReview(request)?.photos.push(photo);
      return [201, photo];
    }),
  );
  mockServer.onDelete(/^\/photos\//).reply(
    addFaults('deletePhoto', request => {
      for (const review of reviews) {
        review.photos = review.photos.filter(
          ({id}) => id !== getPathId(request),
        );
      }
      return [204];
    }),
  );

  return {
    reviews,
    failNext: (operation, fault) => {
      faults[operation].push(fault);
    },
    holdNext: operation => {
      let releaseRequest: () => void;
      holds[operation] = new Promise(resolve => {
        releaseRequest = resolve;
      });
      return () => releaseRequest();
    },
  };
}
