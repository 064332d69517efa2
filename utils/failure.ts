/** An error whose message was written for the user. */
export class Refusal extends Error {}

/** The sentence that the user sees when something fails. */
export function describeFailure(error: unknown): string {
	if (error instanceof Refusal) return error.message;
	const cause = error instanceof Error ? error.message : String(error);
	return `That did not work: ${cause}`;
}
