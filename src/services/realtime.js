import { io } from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 10000;
const RECONNECT_DELAY_MS = 5000;

/**
 * Creates the Socket.IO connection. Listeners and rooms outlive reconnections.
 *
 * `onStatusChange` receives `live`, `unreachable`, or `degraded` when the server answers requests
 * but cannot deliver events.
 */
export function createRealtimeConnection({
  url,
  getToken,
  onStatusChange,
  onReconnected,
  onTokenRefused,
}) {
  const socket = io(url, {
    autoConnect: false,
    timeout: CONNECT_TIMEOUT_MS,
    // Long polling would require sticky sessions on the server.
    transports: ['websocket'],
    auth: callback => callback({ token: getToken() }),
  });
  const subscriptions = new Set();
  let reconnectTimer;
  let wasInterrupted = false;

  function sendJoin({ room, onJoined }) {
    socket.emit('room:join', room, acknowledgement => onJoined?.(acknowledgement));
  }

  function handleConnection() {
    onStatusChange('live');
    subscriptions.forEach(sendJoin);
    if (wasInterrupted) {
      onReconnected();
    }
  }

  function handleInterruption() {
    wasInterrupted = true;
    // Socket.IO reconnects by itself only after a transport failure, not after a server's refusal.
    if (!socket.active) {
      // The jitter spreads the clients that a server disconnects at the same moment.
      const delayMs = RECONNECT_DELAY_MS * (0.5 + Math.random() / 2);
      reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    }
  }

  // A dropped connection usually returns at once, so only a failed attempt counts as unreachable.
  function handleConnectionError(error) {
    if (error.message === 'invalid_token') {
      onTokenRefused();
    } else {
      onStatusChange(error.message === 'events_unavailable' ? 'degraded' : 'unreachable');
      handleInterruption();
    }
  }

  socket.on('connect', handleConnection);
  socket.on('disconnect', handleInterruption);
  socket.on('connect_error', handleConnectionError);

  return {
    connect() {
      socket.connect();
    },

    disconnect() {
      socket.disconnect();
      clearTimeout(reconnectTimer);
      wasInterrupted = false;
    },

    /** Returns a function that removes the listener. */
    addListener(eventName, listener) {
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },

    /** Calls `onJoined` after each join. Returns a function that ends this subscription. */
    joinRoom(room, onJoined) {
      const subscription = { room, onJoined };
      subscriptions.add(subscription);
      if (socket.connected) {
        sendJoin(subscription);
      }
      return () => {
        subscriptions.delete(subscription);
        const isInUse = [...subscriptions].some(
          other => other.room.type === room.type && other.room.id === room.id,
        );
        if (socket.connected && !isInUse) {
          socket.emit('room:leave', room);
        }
      };
    },
  };
}
