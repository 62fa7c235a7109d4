import type { FarmerState } from '../state';
import type { SocketStatus } from './live';

export interface LinkListener {
  changed(): void;
  /** `isBack` after a failure, as opposed to a first connection. */
  socketChanged(isBack: boolean): void;
  /** The socket will not open, and only a request can tell whether the whole link is down. */
  inDoubt(): void;
}

/** What the phone knows about its way to the server. */
export class Link {
  socket: SocketStatus = 'connecting';
  private isReachable = true;
  private isKnown = true;
  private hasDoubted = false;

  constructor(private readonly listener: LinkListener) {}

  get status(): FarmerState['link'] {
    if (!this.isKnown) return 'erased';
    if (this.socket !== 'live' && !this.isReachable) return 'offline';
    return this.socket === 'down' ? 'polling' : this.socket;
  }

  setKnown(isKnown: boolean): void {
    this.isKnown = isKnown;
    this.listener.changed();
  }

  setReachable(isReachable: boolean): void {
    if (isReachable === this.isReachable) return;
    this.isReachable = isReachable;
    this.listener.changed();
  }

  setSocket(status: SocketStatus): void {
    const before = this.socket;
    const failedToOpen = status === 'down' && before !== 'live';
    if (failedToOpen && this.isReachable && !this.hasDoubted) this.listener.inDoubt();
    this.hasDoubted = failedToOpen;
    if (status === before) return;
    this.socket = status;
    this.isReachable ||= status === 'live';
    this.listener.socketChanged(status === 'live' && before === 'down');
    this.listener.changed();
  }
}
