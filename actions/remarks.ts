import { ledger } from "@/config/ledger";
import { describeLoansEnded, endsLoan } from "@/domain/device/loan";
import { closedYearRemark } from "@/services/ledger/closedYears";
import type { Change } from "@/services/storage/store";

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
	return describeLoansEnded(length);
};

/** Each follows the message of every act that has an Undo, in this order. */
const REMARKS: Remark[] = [
	loansEnded,
	(changes) => closedYearRemark(ledger, changes),
];

export const remarksOn = (changes: readonly Change[]): string[] =>
	REMARKS.flatMap((remark) => remark(changes) ?? []);
