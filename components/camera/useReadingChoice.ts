import uniqBy from "lodash/uniqBy";
import { useEffect, useRef, useState } from "react";
import { ledger } from "@/config/ledger";
import { qrKey } from "@/domain/device/qrId";
import { codesIn, type Decoded, interpretScan } from "@/domain/scan/scan";
import {
	plainReading,
	type Reading,
	readingsOf,
	type ScannedField,
} from "@/domain/scan/scanReadings";

/** Long enough for a box's other codes: Android reports one in each frame, and Code 39 must be read twice. */
const SETTLE_MS = 900;
const MOST_READINGS = 16;

/** A device's own label often sits beside its serial, and is never that. `unsavedId` is the label of one being added. */
export function readingsFor(
	decoded: Decoded,
	field: ScannedField,
	unsavedId?: string | null,
): Reading[] {
	const isLabel =
		interpretScan(decoded, ledger.index.byQrId).kind === "device" ||
		codesIn(decoded).some((code) => qrKey(code) === qrKey(unsavedId ?? ""));
	return isLabel && field !== "qrId" ? [] : readingsOf(decoded, field);
}

/** Runs `then` once a box has had time to show its codes. Another `key` starts the wait again, and none ends it. */
export function useSettled(key: string | undefined, then: () => void): void {
	const latest = useRef(then);
	latest.current = then;
	useEffect(() => {
		if (!key) return;
		const timer = setTimeout(() => latest.current(), SETTLE_MS);
		return () => clearTimeout(timer);
	}, [key]);
}

/** Collects the codes on a box for the user to choose among. One that stays alone, with no prefix, is chosen for them. */
export function useReadingChoice(choose: (reading: Reading) => void) {
	const [readings, setReadings] = useState<Reading[]>([]);
	const lone = plainReading(readings);
	useSettled(lone?.code, () => lone && choose(lone));

	return {
		readings,
		choose,
		add: (more: Reading[]) =>
			setReadings((seen) =>
				uniqBy([...seen, ...more], readingKey).slice(-MOST_READINGS),
			),
	};
}

export const readingKey = ({ code, text }: Reading) => `${code}\n${text}`;
