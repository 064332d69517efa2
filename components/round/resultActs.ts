import { doWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { ResultRow, Round } from "@/domain/round/round";
import { dismissCode } from "@/services/ledger/checks";
import { moveFound } from "@/services/ledger/roundSequel";
import { countOf } from "@/utils/text";

export function moveWithUndo(round: Round, rows: readonly ResultRow[]): void {
	const [first, second] = rows;
	doWithUndo(
		() => moveFound(ledger, round, rows),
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
