// The Socket.IO server, and how services reach the devices of a user or of the agents.
import { createAdapter } from '@socket.io/redis-adapter';
import { Server, type Socket } from 'socket.io';
import type { RedisPair } from '../utils/bus';
import type { Viewer } from '../utils/viewer';

const MAX_PACKET_BYTES = 64 * 1024;
const AGENTS_ROOM = 'agents';
const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

export interface Realtime {
  io: Server;
  toUsers(userIds: string[], event: string, payload: unknown): void;
  toAgents(event: string, payload: unknown, exceptUserIds?: string[]): void;
  /** Reaches an agent who is also that user only once. */
  toUserAndAgents(userId: string, event: string, payload: unknown): void;
  /** The user's sockets on this process. */
  findLocalSockets(userId: string): Socket[];
  /** Closes the sockets of one session, or with no `sessionId` all of the user's, on every process. */
  disconnect(userId: string, sessionId?: string): void;
}

export function roomsOf(viewer: Viewer): string[] {
  return [userRoom(viewer.id), sessionRoom(viewer.sessionId), ...(viewer.isAgent ? [AGENTS_ROOM] : [])];
}

export function createRealtime(redis: RedisPair | null, corsOrigins: string[]): Realtime {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES, cors: { origin: corsOrigins } });
  if (redis) io.adapter(createAdapter(redis.commands, redis.subscriber));
  return {
    io,
    toUsers(userIds, event, payload) {
      // Socket.IO takes an empty list of rooms to mean everyone.
      if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
    },
    toAgents: (event, payload, exceptUserIds = []) =>
      io.to(AGENTS_ROOM).except(exceptUserIds.map(userRoom)).emit(event, payload),
    toUserAndAgents: (userId, event, payload) => io.to([userRoom(userId), AGENTS_ROOM]).emit(event, payload),
    findLocalSockets: (userId) =>
      [...(io.sockets.adapter.rooms.get(userRoom(userId)) ?? [])].flatMap((id) => io.sockets.sockets.get(id) ?? []),
    disconnect: (userId, sessionId) =>
      io.in(sessionId ? sessionRoom(sessionId) : userRoom(userId)).disconnectSockets(true),
  };
}
