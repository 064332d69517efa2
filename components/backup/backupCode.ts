export const loadBackupWriter = () => import("@/services/backup/writeBackup");

export const loadBackupReader = () => import("@/services/backup/restoreBackup");

export function fetchBackupCode(): void {
	__prefetchImport("@/services/backup/writeBackup");
	__prefetchImport("@/services/backup/restoreBackup");
}
