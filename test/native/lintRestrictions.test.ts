/** @jest-environment node */
import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';
import { PROJECT_ROOT } from '../../tools/projectRoot';

const linter = new Linter({ cwd: PROJECT_ROOT });

function lintExpression(expression: string, filePath: string): string {
  return linter
    .verify(`export const value = ${expression};\n`, eslintConfig, filePath)
    .map(({ message }) => message)
    .join('\n');
}

describe.each(['index.js', 'App.tsx', 'src/services/device/example.ts'])(
  'ESLint in %s',
  filePath => {
    it.each([
      'fetch',
      'globalThis.fetch',
      'new XMLHttpRequest()',
      'WebSocket',
      'navigator.sendBeacon',
      'Linking.openURL',
    ])('rejects the network API %s', expression => {
      expect(lintExpression(expression, filePath)).toContain('The app makes no network requests.');
    });

    it.each([
      '[2, 1].toSorted()',
      'Object.groupBy([], String)',
      'structuredClone({})',
      'globalThis.structuredClone({})',
      'crypto.randomUUID()',
      'new Intl.PluralRules()',
      'new Intl.Segmenter()',
    ])('rejects %s, which Hermes lacks', expression => {
      expect(lintExpression(expression, filePath)).toContain('Hermes does not implement this API.');
    });

    it('accepts an API that Hermes implements', () => {
      expect(lintExpression('new Intl.NumberFormat()', filePath)).toBe('');
    });
  },
);
