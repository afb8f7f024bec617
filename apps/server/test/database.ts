import pg from 'pg';

export const withDatabase = (url: string, name: string) => new URL(`/${name}`, url).href;

export async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
