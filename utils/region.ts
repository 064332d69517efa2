/** How the phone's region writes numbers. Like its time zone, it is the same for the whole app, and never stored. */
export type Region = {
	decimalMark: "." | ",";
	groupMark: string;
	currencyCode: string | null;
	/** As in `1.299,99 €`. */
	isSymbolAfter: boolean;
};

export const PLAIN_REGION: Region = {
	decimalMark: ".",
	groupMark: ",",
	currencyCode: null,
	isSymbolAfter: false,
};

let current = PLAIN_REGION;

export const region = (): Region => current;

export function setRegion(next: Region): void {
	current = next;
}
