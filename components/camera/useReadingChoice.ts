import uniqBy from "lodash/uniqBy";
import { useEffect, useRef, useState } from "react";
import { ledger } from "@/config/ledger";
import { type Decoded, interpretScan, isUrl } from "@/domain/scan/scan";
import {
	type Reading,
	readingsOf,
	type ScannedField,
} from "@/domain/scan/scanReadings";

/** Long enough for a box's other codes: Android reports one in each frame, and Code 39 must be read twice. */
const SETTLE_MS = 900;
const MOST_READINGS = 16;

/** A device's own label often sits beside its serial, and is never that. */
export const readingsFor = (decoded: Decoded, field: ScannedField) =>
	field !== "qrId" &&
	interpretScan(decoded, ledger.index.byQrId).kind === "device"
		? []
		: readingsOf(decoded, field);

/** Collects the codes on a box for the user to choose among. One that stays alone, with no prefix, is chosen for them. */
export function useReadingChoice(
	onChoose: (reading: Reading, passed: Reading[]) => void,
) {
	const [readings, setReadings] = useState<Reading[]>([]);

	function choose(reading: Reading) {
		setReadings([]);
		onChoose(
			reading,
			readings.filter(({ code }) => code !== reading.code),
		);
	}

	const latest = useRef(choose);
	latest.current = choose;
	const [first, second] = readings;
	const lone = second || first?.removed ? undefined : first;
	useEffect(() => {
		if (!lone || isUrl(lone.code)) return;
		const timer = setTimeout(() => latest.current(lone), SETTLE_MS);
		return () => clearTimeout(timer);
	}, [lone]);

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
