import type { Ingredient } from './ingredient.ts';
import type { Step } from './step.ts';

export type RowChange = 'added' | 'removed' | 'changed';

export interface RowDiff<Row> {
  row: Row;
  change: RowChange | null;
}

function diffRows<Row extends { id: string }>(
  previousRows: Row[],
  rows: Row[],
  visibleFields: (keyof Row)[],
): RowDiff<Row>[] {
  const diffs = rows.map((row): RowDiff<Row> => {
    const previousRow = previousRows.find(({ id }) => id === row.id);
    if (!previousRow) return { row, change: 'added' };
    const isChanged = visibleFields.some((field) => previousRow[field] !== row[field]);
    return { row, change: isChanged ? 'changed' : null };
  });

  // A removed row is listed after the row that it used to follow.
  let insertionIndex = 0;
  for (const previousRow of previousRows) {
    const index = diffs.findIndex(({ row }) => row.id === previousRow.id);
    if (index === -1) diffs.splice(insertionIndex, 0, { row: previousRow, change: 'removed' });
    insertionIndex = (index === -1 ? insertionIndex : index) + 1;
  }
  return diffs;
}

export function diffIngredients(
  previous: Ingredient[],
  current: Ingredient[],
): RowDiff<Ingredient>[] {
  return diffRows(previous, current, ['name', 'quantity', 'unit', 'note']);
}

export function diffSteps(previous: Step[], current: Step[]): RowDiff<Step>[] {
  return diffRows(previous, current, ['text', 'durationSec']);
}
