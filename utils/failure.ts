/** An error whose message was written for the user. */
export class Refusal extends Error {}

export class StorageFull extends Refusal {
	constructor(options?: ErrorOptions) {
		super(
			"Storage is full, so this was not saved. Free some space, then try again.",
			options,
		);
	}
}

/** A copy that did not fail, and stays, but whose size could not be confirmed. */
export class UnconfirmedCopy extends Refusal {}

/** How a browser, Android and iOS each say it. */
const NO_ROOM =
	/quota|ENOSPC|no space|enough space|out of space|disk (?:is )?full/i;

/** The sentence that the user sees when something fails. A library's own words are never part of it. */
export function describeFailure(error: unknown): string {
	if (error instanceof Refusal) return error.message;
	return NO_ROOM.test(String(error))
		? new StorageFull().message
		: "That did not work. Try again, and restart the app if it keeps failing.";
}
