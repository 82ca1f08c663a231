import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileContent, OUTPUT_DIRECTORY } from './compileContent';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, data] of Object.entries(compileContent())) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(data, null, 1)}\n`);
}
