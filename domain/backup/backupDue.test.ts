import { isBackupDue } from "@/domain/backup/backupDue";
import { counterPastLostIds } from "@/domain/backup/lostIds";

const NOW = new Date("2027-03-01T12:00:00.000Z");
const ago = (days: number | null) =>
	days === null ? null : new Date(NOW.getTime() - days * 864e5).toISOString();

test.each([
	["an empty ledger", [], null, true, null, false],
	["a ledger of today", [0.9], null, true, null, false],
	["one over a day old", [0, 1.1], null, false, null, true],
	["a change since 13 days", [99], 13.9, true, null, false],
	["a change since 14 days", [99], 14.1, true, null, true],
	["no change for a year", [999], 365, false, null, false],
	["put off six days ago", [99], 30, true, 6.9, false],
	["put off a week ago", [99], 30, true, 7.1, true],
	["a clock that was years ahead", [99], -900, true, -900, true],
])("the reminder, for %s", (_case, ages, backup, hasChanged, putOff, isDue) => {
	const facts = {
		devices: ages.map((age) => ({ createdAt: ago(age) })),
		lastBackupAt: ago(backup),
		hasChanged,
		putOffAt: ago(putOff),
	};
	expect(isBackupDue(facts, NOW)).toBe(isDue);
});

test.each([
	["a new phone", 0, 2, 1040],
	["a backup of today", 0, 0.9, undefined],
	["a phone whose counter is the backup's", 40, 2, 1040],
	["a phone with another ledger", 45, 2, 1040],
	["a phone that is past the jump", 1040, 2, undefined],
])("the numbering after a restore, for %s", (_case, own, age, counter) => {
	const backup = { createdAt: ago(age), lastQrSeq: 40 };
	expect(counterPastLostIds(backup, own, NOW)).toBe(counter);
});

test("an old backup from before the first label still skips", () => {
	expect(counterPastLostIds({ createdAt: ago(2), lastQrSeq: 0 }, 0, NOW)).toBe(
		1000,
	);
});
