/** How the phone's region writes numbers. Like its time zone, it is the same for the whole app, and never stored. */
export type Region = {
	decimalMark: "." | ",";
	groupMark: string;
	currencyCode: string | null;
};

export const PLAIN_REGION: Region = {
	decimalMark: ".",
	groupMark: ",",
	currencyCode: null,
};

let current = PLAIN_REGION;

export const region = (): Region => current;

export function setRegion(next: Region): void {
	current = next;
}
