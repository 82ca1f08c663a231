import { dependencies } from '../../package.json';
import { LICENCES } from '../../src/content/licences';

const listedNames = LICENCES.map(licence => licence.name);

test('every direct runtime dependency and both fonts are listed', () => {
  const expectedNames = [...Object.keys(dependencies), 'Pretendard Std', 'Material Design Icons'];

  expect(listedNames).toEqual(expect.arrayContaining(expectedNames));
});

test('transitive runtime dependencies are listed', () => {
  expect(listedNames).toEqual(expect.arrayContaining(['immer', 'markdown-it', 'scheduler']));
});

test.each(['jest', 'metro', '@babel/core'])('the build tool %s is not listed', name => {
  expect(listedNames).not.toContain(name);
});

test('a package without a licence file gets the standard text of its declared licence', () => {
  const { text } = LICENCES.find(({ name }) => name === '@react-native-community/slider');

  expect(text).toMatch(/^Copyright \(c\) react-native-community\n\nPermission is hereby granted/);
});
