import { writeFile } from 'node:fs/promises';
import { openApiDocument } from './features/service';

const file = new URL('../../../docs/openapi.json', import.meta.url);
await writeFile(file, `${JSON.stringify(openApiDocument(), null, 2)}\n`);
