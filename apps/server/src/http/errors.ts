import { limits, Refusal } from '@hand-me-down/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { MediaFailure } from '../adapters/media-store';
import { isOutage } from '../db/outage';
import type { RawAnswer } from './handlers';
import { html, page, waysIn } from './page';

/** Up to here an oversized body is read and dropped, or the sender would never see the refusal. */
const DRAINED_BYTES = 10 * limits.photoBytes;

export const busy = (): Refusal =>
  Refusal.retryLater('unavailable', 'Hand-Me-Down is busy. Please try again in a moment.', 1);

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const isUpload = request.routeOptions.bodyLimit === limits.photoBytes;
  const status = error.statusCode ?? 500;

  if (status === 413) {
    const megabytes = limits.photoBytes / 1024 ** 2;
    const message = isUpload
      ? `A photo can be at most ${megabytes} MB`
      : 'That is too much to send';
    return new Refusal('too_large', message);
  }
  if (status === 415) {
    const message = isUpload ? 'Send the picture with an image/* type' : 'Send application/json';
    return new Refusal('unsupported_type', message);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('invalid_input', 'The body is not valid JSON');
  }
  if (status < 500) return new Refusal('invalid_input', error.message);

  request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  if (isOutage(error) || error instanceof MediaFailure) return busy();
  return new Refusal('internal', 'Something went wrong on our side. Please try again.');
}

function refusalPage({ code, message }: Refusal): RawAnswer {
  const isBadLink = code === 'invalid_input';
  return page({
    title: isBadLink ? 'That link doesn’t work' : 'That didn’t load',
    body: html`<p>${isBadLink ? 'It may be old, or missing a part.' : message}</p>
      ${waysIn('/')}`,
  });
}

/** Gives every failure the contract's one shape, or a page if a browser is opening a link. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (Number(request.headers['content-length']) <= DRAINED_BYTES) reply.removeHeader('connection');
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply.code(refusal.status);
  // Some API clients also ask for text/html, but only a browser asks for this.
  if (request.headers.accept?.includes('application/xhtml+xml')) {
    const { headers = {}, body } = refusalPage(refusal);
    void reply.type('text/html').headers(headers).send(body);
  } else void reply.type('application/json').send(refusal.toBody());
}
