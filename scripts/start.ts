import { ensureWebBuild } from './support/web-build';

await ensureWebBuild();
await import('../apps/server/src/main');
