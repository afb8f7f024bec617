import { realtime, type ClientFrame, type ServerFrame } from '@hand-me-down/contract';
import { backoffMs } from './backoff';

export interface SocketOptions {
  token: string;
  open: () => WebSocket;
  onFrame: (frame: ServerFrame) => void;
  /** Frames may have been missed: after each connection, and every 15 seconds without one. */
  onStale: () => void;
  onDropped: () => void;
  onSessionEnded: () => void;
}

const ANSWER_TIMEOUT_MS = 10_000;
const LONGEST_RECONNECT_WAIT_MS = 30_000;

/** One session's connection to the server's events. It keeps itself up until it is stopped. */
export class RealtimeSocket {
  private socket: WebSocket | undefined;
  private ready = false;
  private failures = 0;
  /** The one thing being waited for: the next attempt, an answer, or the next heartbeat. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private polling: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: SocketOptions) {}

  get isUp(): boolean {
    return this.ready;
  }

  /** Connects at once, or tests a connection that may have died while the app was asleep. */
  wake(): void {
    if (this.ready) this.ask({ type: 'ping' });
    else if (!this.socket) this.connect();
  }

  stop(): void {
    this.disconnect();
    this.stopPolling();
  }

  private connect(): void {
    this.startPolling();
    const socket = this.options.open();
    this.socket = socket;
    socket.onopen = () => this.ask({ type: 'auth', token: this.options.token });
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data as string) as ServerFrame);
    socket.onclose = ({ code }) => {
      if (code === realtime.sessionEndedCode) {
        this.stop();
        this.options.onSessionEnded();
      } else {
        this.reconnect();
      }
    };
    this.after(ANSWER_TIMEOUT_MS, () => this.reconnect());
  }

  private ask(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
    this.after(ANSWER_TIMEOUT_MS, () => this.reconnect());
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.after(realtime.heartbeatMs, () => this.ask({ type: 'ping' }));
    }
    if (frame.type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.stopPolling();
      this.options.onStale();
    }
    this.options.onFrame(frame);
  }

  private reconnect(): void {
    const wasReady = this.ready;
    this.disconnect();
    this.startPolling();
    this.after(backoffMs(this.failures++, LONGEST_RECONNECT_WAIT_MS), () => this.connect());
    if (wasReady) this.options.onDropped();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.ready = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }

  private startPolling(): void {
    this.polling ??= setInterval(this.options.onStale, realtime.pollMs);
  }

  private stopPolling(): void {
    clearInterval(this.polling);
    this.polling = undefined;
  }
}
