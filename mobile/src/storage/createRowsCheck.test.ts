import { sessionTable } from './tables';

const VALID_ROW = [0, 1000, null, 1, 0, 0];

it('accepts a null in a column that allows it', () => {
  expect(sessionTable.findRowsError([VALID_ROW])).toBeUndefined();
});

it.each([-1, 1.5, 1e13, NaN, Infinity, '1', true, null, [1]])(
  'names the column of the value %p in the last row',
  (value) => {
    const rows = [VALID_ROW, [1, 1000, null, value, 0, 0]];

    expect(sessionTable.findRowsError(rows)).toBe('reviews is out of range');
  },
);

it.each([[null], ['000000'], [VALID_ROW.slice(1)]])('rejects the shape of %p', (row) => {
  expect(sessionTable.findRowsError([VALID_ROW, row])).toBe('expected 6 values');
});
