import { EventEmitter } from 'node:events';

/** Stands in for a socket of socket.io-client. The `receive*` methods play the server's part. */
class FakeSocket extends EventEmitter {
  connected = false;
  active = true;
  connectCount = 1;

  constructor(options) {
    super();
    this.options = options;
  }

  onAny(listener) {
    this.on('anyEvent', listener);
  }

  connect() {
    this.active = true;
    this.connectCount += 1;
    return this;
  }

  disconnect() {
    this.connected = false;
    this.active = false;
    return this;
  }

  receiveConnection() {
    this.connected = true;
    this.emit('connect');
  }

  receiveEvent(eventName, payload) {
    this.emit('anyEvent', eventName, payload);
  }

  receiveDisconnection() {
    this.disconnect().emit('disconnect', 'io server disconnect');
  }
}

let lastSocket = null;

export function io(_url, options) {
  lastSocket = new FakeSocket(options);
  return lastSocket;
}

export function getLastSocket() {
  return lastSocket;
}
