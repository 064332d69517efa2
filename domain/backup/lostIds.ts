import { daysSince } from "@/domain/backup/backupDue";
import type { Moment } from "@/domain/days";

export const IDS_SKIPPED = 1000;

/**
 * The QR counter from which to go on after a restore, since labels may have been printed after the backup. The
 * phone's `own` counter may be another ledger's, so it matters only where it is already higher.
 */
export function counterPastLostIds(
	backup: { createdAt: Moment; lastQrSeq: number },
	own: number,
	now: Date,
): number | undefined {
	const safe = backup.lastQrSeq + IDS_SKIPPED;
	return own < safe && daysSince(backup.createdAt, now) > 1 ? safe : undefined;
}
