import { daysSince } from "@/domain/backupDue";
import type { Moment } from "@/domain/days";

export const IDS_SKIPPED = 1000;

/**
 * The QR counter from which to go on after a restore, where labels may have been printed after the backup that
 * this phone knows nothing of. Undefined where it knows. `own` is undefined for a ledger that cannot be read.
 */
export function counterPastLostIds(
	backup: { createdAt: Moment; lastQrSeq: number },
	own: number | undefined,
	now: Date,
): number | undefined {
	const isBehind = own === undefined || own < backup.lastQrSeq;
	return isBehind && daysSince(backup.createdAt, now) > 1
		? backup.lastQrSeq + IDS_SKIPPED
		: undefined;
}
