import { endsLoan } from "@/domain/device/loan";
import type { Change } from "@/services/storage/store";
import { countOf } from "@/utils/text";

/** Says what else an act did that the user should know, if anything. It runs once `changes` are stored, in their order. */
type Remark = (changes: readonly Change[]) => string | undefined;

const loansEnded: Remark = (changes) => {
	const { length } = changes.filter(
		({ table, before, after }) =>
			table === "devices" &&
			before &&
			after?.dueBack === null &&
			endsLoan(before, after),
	);
	if (length === 0) return undefined;
	return `Due back cleared${length > 1 ? ` on ${countOf(length, "device")}` : ""}`;
};

/** Each follows the message of every act that has an Undo, in this order. */
const REMARKS: Remark[] = [loansEnded];

export const remarksOn = (changes: readonly Change[]): string[] =>
	REMARKS.flatMap((remark) => remark(changes) ?? []);
