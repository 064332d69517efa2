import uniq from "lodash/uniq";
import type { Device } from "@/domain/device/device";
import { nextQrId, qrKey } from "@/domain/device/qrId";
import type { Ledger } from "@/services/ledger/ledger";

const SHOWN = 12;

export type Suggestions = {
	/** The surest first. */
	devices: Device[];
	/** How many more match. */
	more: number;
	/** The one device that the text names in full, if there is just one. */
	exact: Device | undefined;
};

/** An ID as people say it: `EQ-000042`, `EQ-42` and `eq000042` are all `eq42`. */
const spokenId = (text: string) =>
	qrKey(text)
		.replace(/(^|\D)0+(?=\d)/g, "$1")
		.replace(/[\s\p{P}]/gu, "");

function respelled({ index, store, settings }: Ledger, key: string): Device[] {
	const number = /(\d+)$/.exec(spokenId(key))?.[1];
	if (number === undefined) return [];
	// "42" is how people read out EQ-000042.
	if (/^\d+$/.test(key)) {
		const counter = { ...settings(), lastQrSeq: Number(key) - 1 };
		const device = index.byQrId(nextQrId(counter, () => false).qrId);
		return device ? [device] : [];
	}
	const [spoken, lastDigit] = [spokenId(key), number.slice(-1)];
	return store
		.list("devices")
		.filter(
			({ qrId }) => qrId.endsWith(lastDigit) && spokenId(qrId) === spoken,
		);
}

/** The devices that typed text may mean. */
export function suggestDevices(
	ledger: Ledger,
	typed: string,
	byWords?: true,
): Suggestions {
	const { index, list } = ledger;
	const key = qrKey(typed);
	const holder = index.byQrId(typed);
	const byId = holder ? [holder] : [];
	const bySpokenId = respelled(ledger, key);
	const [bySerial, byMac] = [index.bySerial(typed), index.byMac(typed)];
	const matches = list
		.search(typed, undefined, byWords)
		.map(({ device }) => device);
	const byName = matches.filter(
		({ name }) => name.length === key.length && name.toLowerCase() === key,
	);
	const named = uniq([
		...byId,
		...bySpokenId,
		...bySerial,
		...byMac,
		...byName,
	]);
	const ranked = uniq([...named, ...matches]);
	return {
		devices: ranked.slice(0, SHOWN),
		more: Math.max(0, ranked.length - SHOWN),
		exact: holder ?? (named.length === 1 ? named[0] : undefined),
	};
}
