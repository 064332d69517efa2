export function fetchSpreadsheetCode(): void {}
