import {createSocketIoConnection} from '@/adapters/liveConnection/socketIo';
import type {LiveConnection} from '@/adapters/liveConnection/types';
import type {Subscribe, Unsubscribe} from '@/adapters/subscription';

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set; run server/tests/integration`);
  }
  return value;
}

/** Returns a function that yields each comma-separated value of `name` once. */
function createValueReader(name: string): () => string {
  const values = readVariable(name).split(',');
  return () => {
    const value = values.shift();
    if (!value) {
      throw new Error(`${name} has no unused value`);
    }
    return value;
  };
}

const takeToken = createValueReader('TOKENS');
const takePlaceId = createValueReader('PLACE_IDS');

async function postReview(token: string, placeId: string): Promise<void> {
  const response = await fetch(`${readVariable('API_URL')}/reviews`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({placeId, score: 4, visitDate: '2024-05-01'}),
  });
  expect(response.status).toBe(201);
}

function waitForEvent<Value>(
  subscribe: Subscribe<Value>,
  isMatch: (value: Value) => boolean = () => true,
): Promise<Value> {
  return new Promise(resolve => {
    subscribe(value => {
      if (isMatch(value)) {
        resolve(value);
      }
    });
  });
}

describe('createSocketIoConnection with the production server', () => {
  let connection: LiveConnection;
  let disconnect: Unsubscribe;

  async function connect(token: string): Promise<void> {
    const connected = waitForEvent(connection.onConnect);
    disconnect = connection.connect(token);
    await connected;
  }

  beforeEach(() => {
    connection = createSocketIoConnection(readVariable('SOCKET_URL'));
  });

  afterEach(() => {
    disconnect();
  });

  it('fires onConnect for a valid token', async () => {
    await expect(connect(takeToken())).resolves.toBeUndefined();
  });

  it('receives the place after another member reviews it', async () => {
    const placeId = takePlaceId();
    await connect(takeToken());
    const place = waitForEvent(
      connection.onPlaceChange,
      ({id}) => id === placeId,
    );

    await postReview(takeToken(), placeId);

    expect(await place).toMatchObject({reviewCount: 1, avgScore: 4});
  });

  it('receives a notification about a place that the member reviewed', async () => {
    const [token, placeId] = [takeToken(), takePlaceId()];
    await connect(token);
    await postReview(token, placeId);
    const notification = waitForEvent(connection.onNotification);

    await postReview(takeToken(), placeId);

    expect(await notification).toMatchObject({type: 'placeUpdate', placeId});
  });

  it('receives the notifications of the second member after an account switch', async () => {
    const [firstToken, secondToken] = [takeToken(), takeToken()];
    const placeId = takePlaceId();
    await connect(firstToken);
    disconnect();
    await connect(secondToken);
    await postReview(secondToken, placeId);
    const notification = waitForEvent(connection.onNotification);

    await postReview(firstToken, placeId);

    expect(await notification).toMatchObject({type: 'placeUpdate', placeId});
  });
});
