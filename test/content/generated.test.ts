/** @jest-environment node */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileContent, OUTPUT_DIRECTORY } from '../../tools/content/compileContent';

test.each(Object.entries(compileContent()))(
  '%s equals the output of `npm run build:content`',
  (fileName, expectedData) => {
    const committedText = readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8');

    expect(JSON.parse(committedText)).toEqual(expectedData);
  },
);
