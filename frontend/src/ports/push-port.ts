// Push notifications. There is no vendor: the local version fires them on the device, from what the socket hears.

export interface PushTarget {
  page: 'Thread' | 'Booking' | 'DriverTrip' | 'LiveTrip';
  id: string;
}

export interface PushMessage {
  title: string;
  body: string;
  /** What a tap opens. */
  target: PushTarget;
}

interface PushPort {
  /** Starts delivery to this device; null stops it. */
  register(token: string | null): void;
  onMessage(handler: (message: PushMessage) => void): () => void;
}

function createLocalPush(): PushPort & { fire(message: PushMessage): void } {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    register(token) {
      isRegistered = token !== null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    fire(message) {
      if (isRegistered) handlers.forEach((handler) => handler(message));
    },
  };
}

export const localPush = createLocalPush();
