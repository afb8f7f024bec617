import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { rootFolder } from './support/run';
import { ensureWebBuild, webFolder } from './support/web-build';

const server = path.join(rootFolder, 'apps/server/src');
const output = path.join(rootFolder, 'dist');

// The package's own dependencies are what cannot be bundled: native code, WebAssembly and data files.
const { dependencies } = JSON.parse(
  readFileSync(path.join(rootFolder, 'package.json'), 'utf8'),
) as { dependencies: object };

await ensureWebBuild();
console.log('Building the server…');
rmSync(output, { recursive: true, force: true });
await build({
  entryPoints: { 'hand-me-down': path.join(server, 'cli.ts') },
  outdir: output,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  external: [...Object.keys(dependencies), 'pg-native'],
  define: { BUILT_WEB_DIR: '"web"' },
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});

// The server looks for these beside its own code.
cpSync(webFolder, path.join(output, 'web'), { recursive: true });
cpSync(path.join(server, 'http/page.css'), path.join(output, 'page.css'));
cpSync(path.join(server, 'features/search/language/vocabulary'), path.join(output, 'vocabulary'), {
  recursive: true,
});
