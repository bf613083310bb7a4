import { EventEmitter } from 'node:events';

/** A Socket.IO client with no network. `receiveEvent` plays the server's part. */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  const socket = {
    active: true,
    connected: false,
    on: (name, listener) => emitter.on(name, listener),
    off: (name, listener) => emitter.off(name, listener),
    emit: jest.fn(),
    receiveEvent: (name, payload) => emitter.emit(name, payload),
    connect() {
      socket.connected = true;
      emitter.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      emitter.emit('disconnect');
    },
  };
  return socket;
}
