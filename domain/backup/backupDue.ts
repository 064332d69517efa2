import type { Moment } from "@/domain/days";
import type { Device } from "@/domain/device/device";

const DAY_MS = 86_400_000;
const BACKUP_LASTS_DAYS = 14;
const PUT_OFF_DAYS = 7;

/** A moment in the future is a clock that was wrong, and must not silence anything for years. */
export const daysSince = (moment: Moment, now: Date): number =>
	Math.abs(now.getTime() - Date.parse(moment)) / DAY_MS;

type BackupFacts = {
	devices: readonly Pick<Device, "createdAt">[];
	lastBackupAt: Moment | null;
	hasChanged: boolean;
	putOffAt: Moment | null;
};

/** Whether losing the phone now would lose anything. */
export const isAtRisk = ({ devices, lastBackupAt, hasChanged }: BackupFacts) =>
	devices.length > 0 && (hasChanged || lastBackupAt === null);

export function isBackupDue(facts: BackupFacts, now: Date): boolean {
	const { devices, lastBackupAt, putOffAt } = facts;
	if (!isAtRisk(facts)) return false;
	if (putOffAt !== null && daysSince(putOffAt, now) < PUT_OFF_DAYS)
		return false;
	if (lastBackupAt !== null)
		return daysSince(lastBackupAt, now) > BACKUP_LASTS_DAYS;
	const yesterday = new Date(now.getTime() - DAY_MS).toISOString();
	return devices.some(({ createdAt }) => createdAt < yesterday);
}
