import uniqBy from "lodash/uniqBy";
import { useRef, useState } from "react";
import { useCodeReader } from "@/components/camera/useCodeReader";
import { readingsFor, useSettled } from "@/components/camera/useReadingChoice";
import type { DeliveryState } from "@/components/delivery/useDelivery";
import { ledger } from "@/config/ledger";
import {
	arrivalsOf,
	MAX_UNITS,
	withoutSerial,
	withSerial,
} from "@/domain/device/delivery";
import type { Moves } from "@/domain/scan/boxSorter";
import { codesIn, type Decoded } from "@/domain/scan/scan";
import type { CodesInView } from "@/domain/scan/scanGate";
import { type Reading, serialsIn } from "@/domain/scan/scanReadings";
import { holderOfSerial } from "@/services/ledger/delivery";
import { pulse } from "@/services/platform/haptics";
import { PICTURE_LIMIT } from "@/services/platform/readImage";
import { groupDigits } from "@/utils/text";

/** `code` is the one that it is about. */
type Notice = { text: string; code?: string; isRefusal?: boolean };

export type SerialScans = ReturnType<typeof useSerialScans>;

const FULL = `a list holds ${groupDigits(MAX_UNITS)} devices. Save these first.`;

/** Puts each box's serial into the delivery. Which code that is, and without which prefix, the user says once. */
export function useSerialScans(state: DeliveryState, isPaused: boolean) {
	const { boxes } = state;
	const [notice, setNotice] = useState<Notice>();
	const [standing, setStanding] = useState(boxes.standing);
	const inView = useRef<(string | undefined)[]>([]);
	const serialReadings = (code: Decoded) =>
		readingsFor(code, "serial", state.label);

	function refuse(text: string, code?: string) {
		pulse("warning");
		setNotice({ text, code, isRefusal: true });
	}

	const holderOf = (code: string) =>
		holderOfSerial(
			ledger,
			arrivalsOf(state.latest(), ledger.store.list("devices")),
			serialsIn(code).map(({ text }) => text),
		);

	function add({ code, text }: Reading) {
		const holder = holderOf(code);
		const next = holder ? undefined : withSerial(state.latest(), text);
		if (!next) {
			boxes.takeOut(text);
			return refuse(`Not added: ${holder ?? FULL}`, code);
		}
		state.change(next);
		pulse("success");
		setNotice({ text: `Added ${text}`, code });
	}

	function apply({ added, dropped }: Moves) {
		// A question about this box must not stand under the last one's answer.
		if (boxes.standing().asked.length > 0)
			setNotice((last) =>
				inView.current.includes(last?.code ?? "") ? last : undefined,
			);
		for (const reading of added) add(reading);
		for (const { code, text } of dropped) {
			state.change(withoutSerial(state.latest(), text));
			refuse(
				`Took out ${text}: it is on several boxes, so it is no serial.`,
				code,
			);
		}
		setStanding(boxes.standing());
	}

	function see({ codes, earlier }: CodesInView) {
		const before = earlier.flatMap(codesIn);
		const readings = codes.map(serialReadings);
		inView.current = readings.map(([whole]) => whole?.code);
		const view = readings.filter(([whole]) => {
			const holder = whole && holderOf(whole.code);
			if (!holder) return true;
			if (!before.includes(whole.code))
				refuse(`Not added: ${holder}`, whole.code);
			return boxes.isSerial(whole.code);
		});
		apply(boxes.see(view, before));
	}

	useSettled(standing.waiting.join("\n"), () => {
		const moves = boxes.settle();
		if (boxes.standing().asked.length > standing.asked.length) pulse("warning");
		apply(moves);
	});

	const isWanted = (code: Decoded) => serialReadings(code).length > 0;
	const reader = useCodeReader({
		readsBarcodes: true,
		isPaused,
		onView: see,
		onPicture(codes) {
			if (!codes.some(isWanted))
				refuse(PICTURE_LIMIT ?? "The picture shows no serial number.");
			// The search of a picture may read one code in several passes.
			see({ codes: uniqBy(codes, ({ data }) => data), earlier: [] });
		},
		isWanted,
	});

	return {
		...standing,
		reader,
		notice,
		choose: (reading: Reading) => apply(boxes.choose(reading)),
		ignore() {
			boxes.ignore();
			setStanding(boxes.standing());
		},
		/** Call it when the user takes a serial out of the list. */
		takeOut(serial: string | null) {
			if (serial !== null) boxes.takeOut(serial);
			setNotice(undefined);
			setStanding(boxes.standing());
		},
	};
}
