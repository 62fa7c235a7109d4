import type { FarmerState } from '../../api/state';
import type { SocketStatus } from './live-socket';

export interface LinkListener {
  changed(): void;
  /** `isBack` after a failure, as opposed to a first connection. */
  socketChanged(isBack: boolean): void;
  /** The socket will not open, and only a request can tell whether the whole link is down. */
  needsProbe(): void;
}

/** Whether the phone can reach the server, going by its socket and by every farmer's requests. */
export class Link {
  socket: SocketStatus = 'connecting';
  private isReachable = true;
  private hasProbed = false;

  constructor(private readonly listener: LinkListener) {}

  get status(): Exclude<FarmerState['link'], 'erased'> {
    if (this.socket !== 'live' && !this.isReachable) return 'offline';
    return this.socket === 'down' ? 'polling' : this.socket;
  }

  setReachable(isReachable: boolean): void {
    if (isReachable === this.isReachable) return;
    this.isReachable = isReachable;
    this.listener.changed();
  }

  setSocket(status: SocketStatus): void {
    const before = this.socket;
    const failedToOpen = status === 'down' && before !== 'live';
    if (failedToOpen && this.isReachable && !this.hasProbed) this.listener.needsProbe();
    this.hasProbed = failedToOpen;
    if (status === before) return;
    this.socket = status;
    this.isReachable ||= status === 'live';
    this.listener.socketChanged(status === 'live' && before === 'down');
    this.listener.changed();
  }
}
