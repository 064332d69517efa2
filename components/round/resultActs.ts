import { doWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { ResultRow } from "@/domain/round/round";
import { dismissCode, moveFound } from "@/services/ledger/checks";
import { countOf } from "@/utils/text";

export function moveWithUndo(rows: readonly ResultRow[]): void {
	const [first, second] = rows;
	doWithUndo(
		() => moveFound(ledger, rows),
		(moved) =>
			first && !second
				? `${first.name} moved to ${first.foundAt}`
				: `${countOf(moved, "device")} moved to where they were found`,
	);
}

export function dismissStray(code: string): void {
	doWithUndo(
		() => dismissCode(ledger, code),
		() => "The code is left out of the results",
	);
}
