import { realtime } from '@hand-me-down/contract';
import { RealtimeSocket } from './socket';

/** A connection that only speaks when the test says so, as a dead one on a phone never does. */
function setUp() {
  const connections: WebSocket[] = [];
  const events = { onStale: jest.fn(), onDropped: jest.fn(), onSessionEnded: jest.fn() };
  const open = () => {
    connections.push({ send: jest.fn(), close: jest.fn() } as unknown as WebSocket);
    return connections.at(-1)!;
  };
  const socket = new RealtimeSocket({ token: 'secret', open, onFrame: jest.fn(), ...events });
  const answer = (type: string) =>
    connections.at(-1)!.onmessage!({ data: JSON.stringify({ type }) } as MessageEvent);
  const close = (code: number) => connections.at(-1)!.onclose!({ code } as CloseEvent);
  socket.wake();
  return { socket, connections, answer, close, ...events };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a connection that stops answering heartbeats is replaced', () => {
  const { connections, answer, onDropped } = setUp();
  answer('ready');
  jest.advanceTimersByTime(realtime.heartbeatMs);
  expect(connections[0]!.send).toHaveBeenLastCalledWith('{"type":"ping"}');
  answer('pong');
  jest.advanceTimersByTime(realtime.heartbeatMs);
  expect(onDropped).not.toHaveBeenCalled();

  jest.advanceTimersByTime(11_000);
  expect(onDropped).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(2);
});

test('it asks for a fetch on connecting, and every 15 seconds only while down', () => {
  const { answer, close, onStale } = setUp();
  answer('ready');
  jest.advanceTimersByTime(20_000);
  expect(onStale).toHaveBeenCalledTimes(1);

  close(1006);
  jest.advanceTimersByTime(44_999);
  expect(onStale).toHaveBeenCalledTimes(3);
});

test('it gives up once the session has ended', () => {
  const { close, onSessionEnded } = setUp();
  close(realtime.sessionEndedCode);
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
