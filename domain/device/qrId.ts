import { narrow, visibleIn } from "@/utils/text";

export const MAX_QR_ID_LENGTH = 256;

/** An ID further ahead than this is a stray, and must not burn the numbers before it. */
const MAX_COUNTER_JUMP = 10_000;

type Counter = { qrPrefix: string; lastQrSeq: number };

/** Tells apart two stored IDs that differ only in what `qrKey` ignores besides their case. */
export function spellingKey(text: string): string {
	return text.trim().toUpperCase().toLowerCase();
}

/** The one key by which QR IDs are compared. */
export function qrKey(text: string): string {
	return spellingKey(narrow(visibleIn(text)));
}

/** A Wi-Fi or one-time-password code, whose text must never be stored or shown. */
export const isSecret = (text: string) =>
	/^(?:wifi|otpauth(?:-migration)?):/.test(qrKey(text));

/** Whether trimmed text could be a new QR ID. */
export function isEquipmentCode(text: string): boolean {
	if (text.length > MAX_QR_ID_LENGTH || /[\p{Cc}\p{Cs}\ufffd]/u.test(text))
		return false;
	return qrKey(text) !== "" && !isSecret(text);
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
