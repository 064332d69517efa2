import { changesBetween, entryIdOf } from "@/domain/device/history";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { launch, mapStorage, tablesWith } from "@/tests/support/ledgers";
import { seededDevices, seededRandom } from "@/tests/support/seededDevices";

/**
 * The storage of a ledger that has been kept for years: each round finds nearly every device, and each history
 * entry is a change of user. It takes seconds and 100 MB at full size, so it is for benchmarks.
 */
export function tenYearStorage({
	size = 4000,
	rounds = 120,
	entries = 100_000,
	seed = 10,
} = {}) {
	const storage = mapStorage(2);
	const { ledger, compact } = launch(storage);
	const { pick, next } = seededRandom(seed);
	const devices = seededDevices(size, seed);
	const users = devices.map(({ user }) => user ?? "Spare");
	const history = Array.from({ length: entries }, (_, index) => {
		const before = devices[index % size];
		const user =
			before.user === null
				? pick(users)
				: index % 3
					? `${pick(users)}.${index}`
					: null;
		const at = new Date(
			Date.UTC(2017, 0, 1) + (index / entries) * 3.1e11,
		).toISOString();
		const after = {
			...before,
			user,
			revision: before.revision + 1,
			updatedAt: at,
		};
		devices[index % size] = after;
		return {
			id: entryIdOf(after),
			at,
			way: "edit" as const,
			changes: changesBetween(before, after),
			decimals: 2,
		};
	});
	ledger.store.replaceAll({ ...tablesWith(devices), history });

	for (let round = 1; round <= rounds; round++) {
		ledger.store.transaction(() => {
			startRound(ledger, `Round ${round}`);
			for (const { id, status } of devices) {
				if (status !== "Discarded" && next() < 0.98)
					checkDevice(ledger, id, byScan(null));
			}
			finishRound(ledger);
		});
		compact();
	}
	// A ledger with no rounds is stored in the list's order too.
	ledger.store.put("settings", { ...ledger.settings() });
	compact();
	return { storage, devices };
}
