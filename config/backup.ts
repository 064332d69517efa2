export function fetchBackupCode(): void {}
