import { parseCode, parseEmail, parseServerUrl } from './account-input';

test.each([' Ada@Example.COM ', 'ada @ example.com', 'ada＠example.com', '\u202aada@example.com\u202c\n'])(
  '%j is one address',
  (typed) => {
    expect(parseEmail(typed)).toBe('ada@example.com');
  },
);

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', 'Your sign-in code is 012345'])(
  '%j is one code',
  (typed) => {
    expect(parseCode(typed)).toBe('012345');
  },
);

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com:443/ ', 'https://sync.example.com'],
  ['example.com:8443/Milestones/', 'https://example.com:8443/Milestones'],
])('%j is the server %s', (typed, url) => {
  expect(parseServerUrl(typed, false)).toBe(url);
});

test('plain HTTP needs a build that allows it', () => {
  expect(() => parseServerUrl('http://example.com', false)).toThrow('must begin with https://');
  expect(parseServerUrl('http://example.com', true)).toBe('http://example.com');
});

test.each([
  ['email', parseEmail, ['', 'ada', 'ada@example', 'a@example.com,b@example.com']],
  ['code', parseCode, ['', '12345', '1234567']],
  ['serverUrl', parseServerUrl, ['', 'ftp://example.com', 'ada@example.com', 'https://example.com/?key=1']],
])('a bad %s is refused beside its field', (field, parse, inputs) => {
  for (const typed of inputs) expect(() => parse(typed, true)).toThrow(expect.objectContaining({ field }));
});
