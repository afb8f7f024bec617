import { hash } from 'node:crypto';
import pg from 'pg';

// A round trip to Postgres costs more than most statements do, and so does planning them.

export interface Handling {
  /**
   * Nobody reads its answer. Inside a transaction it then travels with the next statement, which
   * fails if it does.
   */
  unanswered?: boolean;
}

const kept = new Map<string, Handling & { name: string }>();

/** From now on this SQL runs as a named statement, so Postgres parses and plans it once. */
export function keepStatement(text: string, handling?: Handling): void {
  if (!kept.has(text)) kept.set(text, { ...handling, name: hash('sha1', text) });
}

type Call = [text: string, ...rest: unknown[]];

/** For a server, with `pipeline` on. The embedded database has to do without. */
export class ThriftyClient extends pg.Client {
  readonly #held: Call[] = [];

  override query = ((...call: Call) => {
    if (this.#canWait(call)) {
      this.#held.push(call);
      return Promise.resolve({ rows: [] });
    }
    if (this.#held.length === 0) return this.#send(call);

    this.connection.stream.cork();
    const answers = [...this.#held.splice(0), call].map((each) => this.#send(each));
    this.connection.stream.uncork();
    return Promise.all(answers).then((all) => all.at(-1));
  }) as pg.Client['query'];

  #canWait([text]: Call): boolean {
    const inTransaction = this.#held.length > 0 || this.getTransactionStatus() === 'T';
    return text === 'begin' || (inTransaction && kept.get(text)?.unanswered === true);
  }

  #send([text, ...rest]: Call): unknown {
    const name = kept.get(text)?.name;
    const plain = super.query.bind(this) as (...given: unknown[]) => unknown;
    return plain(name ? { name, text } : text, ...rest);
  }
}
