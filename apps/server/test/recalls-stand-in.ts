import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Fault = 'empty page' | 422 | 500 | 'hang' | 'hang in the body' | 'not JSON';

const PARAMETERS = ['filter_format', 'order', 'fields', 'start', 'count'];

let serial = 0;

/** A search result in GOV.UK's shape. */
export function govUkRecall(name: string) {
  const number = `2601-${String(++serial).padStart(4, '0')}`;
  return {
    title: `Product Recall: ${name} (${number})`,
    link: `/product-safety-alerts-reports-recalls/product-recall-${number}`,
    public_timestamp: new Date(Date.UTC(2026, 0, 1, 0, serial)).toISOString(),
  };
}

/** GOV.UK's search API on loopback. A `fault` strikes every page but the first. */
export async function startRecallsStandIn(results: unknown[]) {
  const feed = { results, fault: null as Fault | null, starts: [] as number[] };
  const server = createServer((request, response) => {
    const query = new URL(request.url!, 'http://localhost').searchParams;
    const [start, count] = [Number(query.get('start')), Number(query.get('count'))];
    feed.starts.push(start);
    const understood =
      count <= 1500 &&
      query.get('filter_format') === 'product_safety_alert_report_recall' &&
      [...query.keys()].every((name) => PARAMETERS.includes(name));
    const fault = understood ? start > 0 && feed.fault : 422;

    if (fault === 'hang') return;
    if (typeof fault === 'number') return void response.writeHead(fault).end('{"error":"No"}');
    if (fault === 'hang in the body') return void response.write('{"results":[');
    if (fault === 'not JSON') return void response.end('<h1>Sorry</h1>');
    const page = fault ? [] : feed.results.slice(start, start + count);
    response.end(JSON.stringify({ results: page, total: feed.results.length }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(feed, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/search.json`,
    stop: () => server.close().closeAllConnections(),
  });
}
