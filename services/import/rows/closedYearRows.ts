import type { ImportPlan } from "@/services/import/rows/plan";
import { hasClosedYears, movesClosedYear } from "@/services/ledger/closedYears";
import { afterEdit } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";

/** How many of the sheet's rows would change a figure of a closed year. */
export function rowsMovingClosedYears(
	ledger: Ledger,
	{ additions, updates }: ImportPlan,
): number {
	if (!hasClosedYears(ledger)) return 0;
	const now = ledger.now();
	const moving = [
		...additions.filter(({ input }) =>
			movesClosedYear(ledger, { before: undefined, after: input }),
		),
		...updates.filter(({ device, changes }) =>
			movesClosedYear(ledger, {
				before: device,
				after: afterEdit(ledger, device, changes, now),
			}),
		),
	];
	// A row with a quantity adds several devices.
	return new Set(moving.map(({ row }) => row)).size;
}
