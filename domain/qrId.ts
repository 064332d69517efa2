export const MAX_QR_ID_LENGTH = 256;

/** An ID further ahead than this is a stray, and must not burn the numbers before it. */
const MAX_COUNTER_JUMP = 10_000;

type Counter = { qrPrefix: string; lastQrSeq: number };

/** The one key by which QR IDs are compared. */
export function qrKey(text: string): string {
	return text.trim().toUpperCase().toLowerCase();
}

/** Whether trimmed text could be a QR ID. */
export function isEquipmentCode(text: string): boolean {
	return (
		text.length > 0 &&
		text.length <= MAX_QR_ID_LENGTH &&
		!/[\p{Cc}\ufffd]/u.test(text)
	);
}

export function nextQrId(
	{ qrPrefix, lastQrSeq }: Counter,
	isTaken: (qrId: string) => boolean,
): { qrId: string; sequence: number } {
	for (let sequence = lastQrSeq + 1; ; sequence++) {
		const qrId = qrPrefix + String(sequence).padStart(6, "0");
		if (!isTaken(qrId)) return { qrId, sequence };
	}
}

/** The counter once a typed or imported ID is in use. It never goes down: labels outlive records. */
export function counterAfter(
	{ qrPrefix, lastQrSeq }: Counter,
	qrId: string,
): number {
	const key = qrKey(qrId);
	const prefix = qrKey(qrPrefix);
	const digits = key.startsWith(prefix) ? key.slice(prefix.length).trim() : "";
	const sequence = /^\d+$/.test(digits) ? Number(digits) : 0;
	return sequence > lastQrSeq && sequence - lastQrSeq <= MAX_COUNTER_JUMP
		? sequence
		: lastQrSeq;
}
