/** Matches text that a spreadsheet would run as a formula, also behind escaping apostrophes. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that the CSV export puts before text that matches `FORMULA_START`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
