import Papa from 'papaparse';
import { formatCsv } from './csv';

const readCell = cell => Papa.parse(formatCsv(['A', 'B'], [[cell, 1]])).data[1][0];

test('starts with a byte order mark and ends each line with CRLF', () => {
  expect(formatCsv(['Item', 'Weight'], [['Kåpe', 1234.5]])).toBe(
    '\uFEFFItem,Weight\r\nKåpe,1234.5\r\n',
  );
});

test.each(['=1+1', '+47 555', '-door', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  text => {
    expect(readCell(text)).toBe(`'${text}`);
  },
);

test('writes a negative number as a number', () => {
  expect(readCell(-0.36)).toBe('-0.36');
});

test('keeps commas, quotes and line breaks within their cell', () => {
  expect(readCell('Door, "left"\nrear')).toBe('Door, "left"\nrear');
});
