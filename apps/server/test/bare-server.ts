import Fastify from 'fastify';
import pg from 'pg';

// The benchmarks' baseline for `GET /me`: a route that runs one prepared query. It checks nothing.

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
const text =
  'SELECT id, display_name, avatar_path, district_code, created_at FROM profiles WHERE id = $1';

const app = Fastify().get('/me', async ({ headers }) => {
  const values = [headers.authorization?.replace('Bearer ', '')];
  return (await pool.query<object>({ name: 'me', text, values })).rows[0];
});
console.log(`The baseline is running at ${await app.listen({ host: '127.0.0.1', port: 0 })}`);
