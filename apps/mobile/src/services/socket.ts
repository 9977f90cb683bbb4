import type { ServerEvent } from '@dorobar/shared/api';
import type { Unsubscribe } from './device';

/** The app's single WebSocket. */
export interface SocketService {
  subscribe(listener: (event: ServerEvent) => void): Unsubscribe;
}
