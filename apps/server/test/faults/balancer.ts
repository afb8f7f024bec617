import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const host = '127.0.0.1';

function headOf({ method, url, headers }: IncomingMessage) {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${method} ${url} HTTP/1.1\r\n${lines.join('')}\r\n`;
}

/** Round robin, call by call. It has no health checks, so a dead instance still gets its share. */
export async function startBalancer(ports: number[]) {
  let turn = 0;
  const nextPort = () => ports[turn++ % ports.length];
  const sockets = new Set<Duplex>();
  let losingAnswers = false;
  /** How many answers had each status, and how many were `lost` on the way back. */
  const answers: Record<string, number> = {};
  const count = (outcome: number | string) => (answers[outcome] = (answers[outcome] ?? 0) + 1);

  const server = createServer((call, reply) => {
    const { method, url: path, headers } = call;
    const onward = request({ host, port: nextPort(), method, path, headers }, (answer) => {
      count(answer.statusCode!);
      if (losingAnswers) {
        count('lost');
        answer.resume();
        reply.destroy();
      } else {
        pipeline(answer, reply.writeHead(answer.statusCode!, answer.headers), () => undefined);
      }
    });
    onward.on('error', () => {
      count(502);
      if (reply.headersSent) reply.destroy();
      else reply.writeHead(502).end();
    });
    call.on('error', () => onward.destroy()).pipe(onward);
  });

  server.on('upgrade', (call, phone) => {
    const instance = connect(nextPort(), host);
    instance.write(headOf(call));
    sockets.add(phone);
    pipeline(phone, instance, phone, () => {
      sockets.delete(phone);
      [phone, instance].forEach((end) => end.destroy());
    });
  });
  await once(server.listen(0, host), 'listening');

  const cutSockets = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    answers,
    /** Cuts every socket. For a while calls still arrive, but their answers never come back. */
    async cut(ms: number) {
      cutSockets();
      losingAnswers = true;
      await sleep(ms);
      losingAnswers = false;
    },
    stop() {
      cutSockets();
      server.close().closeAllConnections();
    },
  };
}
