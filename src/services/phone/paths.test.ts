import {toAbsolutePath, toFileUri, toSafeFileName} from './paths';

test('a path with Japanese, spaces and URI delimiters survives the round trip through a URI', () => {
  const path = '/cache/share/明細 100% #1?.csv';
  expect(toAbsolutePath(toFileUri(path))).toBe(path);
});

test.each([
  ['../secret', '.._secret'],
  ['..', '_'],
  ['2026/04 明細.csv', '2026_04 明細.csv'],
])('the file name %s cannot leave its directory', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});
