import {io} from 'socket.io-client';

import type {Subscribe} from '../subscription';
import type {LiveConnection} from './types';

export function createSocketIoConnection(socketUrl: string): LiveConnection {
  // Long polling needs sticky sessions, which several socket workers lack.
  const socket = io(socketUrl, {autoConnect: false, transports: ['websocket']});

  function createSubscribe<Value>(eventName: string): Subscribe<Value> {
    return listener => {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    };
  }

  return {
    connect: token => {
      socket.auth = sendCredentials => sendCredentials({token});
      socket.connect();
      return () => {
        socket.disconnect();
      };
    },
    onConnect: createSubscribe('connect'),
    onNotification: createSubscribe('notification'),
    onPlaceChange: createSubscribe('placeChanged'),
  };
}
