import { formatCsv } from './csv';

it.each([
  ['en', '\uFEFF"Bremseskive, højre",120000,\r\n'],
  ['da', '\uFEFF"Bremseskive, højre";120000;\r\n'],
])('writes a byte order mark and the list separator of %s', (language, expectedCsv) => {
  expect(formatCsv([['Bremseskive, højre', 120_000, null]], language)).toBe(expectedCsv);
});

it('keeps quotes and line breaks inside their cell', () => {
  expect(formatCsv([['3/4" hose\nreplaced']], 'en')).toBe('\uFEFF"3/4"" hose\nreplaced"\r\n');
});

it.each(['=1+1', '+45 12345678', '-25 degrees', '@home', ' =1+1', '\t1', '＝1+1'])(
  'marks %j as text',
  (text) => {
    expect(formatCsv([[text]], 'en')).toBe(`\uFEFF"'${text}"\r\n`);
  },
);
