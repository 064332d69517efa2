import type { ImportPlan } from "@/services/import/planImport";

export function countsOf({ additions, updates, skipped, errors }: ImportPlan) {
	return {
		new: additions.length,
		update: updates.length,
		skip: skipped,
		error: errors.length,
	};
}

/** The plan if the rows that repeat stored devices are skipped. */
export function withoutRepeats(plan: ImportPlan): ImportPlan {
	const additions = plan.additions.filter(({ isRepeat }) => !isRepeat);
	const skipped = plan.skipped + plan.additions.length - additions.length;
	return { ...plan, additions, skipped };
}
