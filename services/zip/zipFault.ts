type Kind =
	| "notAZip"
	| "cutShort"
	| "badDirectory"
	| "password"
	| "compression"
	/** An entry unpacks to more than it declares. */
	| "overflows"
	| "altered";

/** What is wrong with a zip. Whoever knows what the file was meant to be puts it into words. */
export class ZipFault extends Error {
	constructor(
		readonly kind: Kind,
		readonly entryName?: string,
	) {
		super(kind);
	}
}
