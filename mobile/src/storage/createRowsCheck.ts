import type { Row, RowsCheck } from './table';

/** A column of integers. */
interface Column {
  name: string;
  min: number;
  max: number;
  allowsNull?: boolean;
}

function isColumnValid(rows: readonly Row[], columnIndex: number, column: Column): boolean {
  const { min, max, allowsNull } = column;
  const { isInteger } = Number;
  for (let rowIndex = 0, rowCount = rows.length; rowIndex < rowCount; rowIndex += 1) {
    const value = (rows[rowIndex] as Row)[columnIndex] as number;
    if (isInteger(value) ? value < min || value > max : value !== null || !allowsNull) {
      return false;
    }
  }
  return true;
}

/**
 * Tables hold hundreds of thousands of rows and are checked on an interpreter, so this does not use
 * Zod, and goes column by column to read each column's limits once. `findConflict` checks a rule
 * between the columns of a row whose values are each in range.
 */
export function createRowsCheck(
  columns: readonly Column[],
  findConflict?: (row: Row) => string | undefined,
): RowsCheck {
  const columnCount = columns.length;
  return (values) => {
    if (!values.every((value) => Array.isArray(value) && value.length === columnCount)) {
      return `expected ${columnCount} values`;
    }
    const rows = values as readonly Row[];
    const invalidColumn = columns.find((column, index) => !isColumnValid(rows, index, column));
    if (invalidColumn) {
      return `${invalidColumn.name} is out of range`;
    }
    const conflictingRow = findConflict && rows.find(findConflict);
    return conflictingRow && findConflict(conflictingRow);
  };
}
