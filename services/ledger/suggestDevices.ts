import type { Device } from "@/domain/device";
import { nextQrId } from "@/domain/qrId";
import type { Ledger } from "@/services/ledger/ledger";
import { narrow } from "@/utils/text";

const SHOWN = 12;

/** The devices that typed text may mean, the surest first, and how many more match. */
export function suggestDevices(
	{ index, list, settings }: Ledger,
	typed: string,
): { devices: Device[]; more: number } {
	const text = narrow(typed).trim().toLowerCase();
	// "42" is how people read out EQ-000042.
	const numbered =
		/^\d+$/.test(text) &&
		nextQrId({ ...settings(), lastQrSeq: Number(text) - 1 }, () => false).qrId;
	const byId = [typed, text, numbered].flatMap(
		(qrId) => (qrId && index.byQrId(qrId)) || [],
	);
	const matches = list.search(typed).map(({ device }) => device);
	const isTyped = (field: string | null) =>
		field?.length === text.length && field.toLowerCase() === text;
	const exact = matches.filter(
		({ name, serial }) => isTyped(name) || isTyped(serial),
	);
	const ranked = [...new Set([...byId, ...exact, ...matches])];
	return {
		devices: ranked.slice(0, SHOWN),
		more: Math.max(0, ranked.length - SHOWN),
	};
}
