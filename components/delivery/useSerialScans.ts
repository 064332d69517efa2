import uniqBy from "lodash/uniqBy";
import { useRef, useState } from "react";
import { useCodeReader } from "@/components/camera/useCodeReader";
import {
	readingsFor,
	useReadingChoice,
} from "@/components/camera/useReadingChoice";
import type { DeliveryState } from "@/components/delivery/useDelivery";
import { ledger } from "@/config/ledger";
import { arrivalsOf, MAX_UNITS, withSerial } from "@/domain/device/delivery";
import type { Decoded } from "@/domain/scan/scan";
import {
	judgeCode,
	type Reading,
	readingsOf,
} from "@/domain/scan/scanReadings";
import { holderOfSerial } from "@/services/ledger/delivery";
import { pulse } from "@/services/platform/haptics";
import { PICTURE_LIMIT } from "@/services/platform/readImage";
import { groupDigits } from "@/utils/text";

type Doubt = { decoded: Decoded; reading: Reading };
type Notice = { text: string; isRefusal?: boolean };

export type SerialScans = ReturnType<typeof useSerialScans>;

/** Puts each box's serial into the delivery. Which code that is, and without which prefix, the user says once. */
export function useSerialScans(state: DeliveryState, isPaused: boolean) {
	const { box } = state;
	const [notice, setNotice] = useState<Notice>();
	const [doubts, setDoubts] = useState<Doubt[]>([]);
	const ignoredCodes = useRef(new Set<string>());

	function refuse(text: string) {
		pulse("warning");
		setNotice({ text, isRefusal: true });
	}

	const holderOf = ({ code }: Reading) =>
		holderOfSerial(
			ledger,
			arrivalsOf(state.latest(), ledger.store.list("devices")),
			readingsOf({ data: code }, "serial").map(({ text }) => text),
		);

	function add(reading: Reading) {
		const holder = holderOf(reading);
		if (holder) return refuse(`Not added: ${holder}`);
		const next = withSerial(state.latest(), reading.text);
		if (!next)
			return refuse(
				`Not added: a list holds ${groupDigits(MAX_UNITS)} devices. Save these first.`,
			);
		state.change(next);
		pulse("success");
		setNotice({ text: `Added ${reading.text}` });
	}

	const choice = useReadingChoice((reading, passed) => {
		box.current = { taken: [reading], passed };
		add(reading);
	});

	function take(decoded: Decoded) {
		const readings = readingsFor(decoded, "serial");
		if (!box.current) return choice.add(readings);
		const judgement = judgeCode(box.current, readings);
		if (!judgement || ignoredCodes.current.has(judgement.reading.code)) return;
		const { verdict, reading } = judgement;
		if (verdict === "serial" || holderOf(reading)) return add(reading);
		pulse("warning");
		setDoubts((open) =>
			uniqBy([...open, { decoded, reading }], "reading.code"),
		);
	}

	const isWanted = (code: Decoded) => readingsFor(code, "serial").length > 0;
	const reader = useCodeReader({
		readsBarcodes: true,
		isPaused,
		onCode: take,
		onPicture(codes) {
			if (!codes.some(isWanted))
				refuse(PICTURE_LIMIT ?? "The picture shows no serial number.");
			// The search of a picture may read one code in several passes.
			for (const code of uniqBy(codes, ({ data }) => data)) take(code);
		},
		isWanted,
	});

	return {
		reader,
		choice,
		notice,
		/** A code that is unlike the serials so far. The answer holds for codes like it. */
		doubtful: doubts[0]?.reading,
		answer(isSerial: boolean) {
			const [first, ...others] = doubts;
			if (!first) return;
			const { reading } = first;
			box.current?.[isSerial ? "taken" : "passed"].push(reading);
			if (isSerial) add(reading);
			else ignoredCodes.current.add(reading.code);
			setDoubts([]);
			for (const { decoded } of others) take(decoded);
		},
		/** Call it after a removal. With the last scanned serial gone, the choice among a box's codes is open again. */
		reconsider() {
			setNotice(undefined);
			if (state.latest().units.some(({ serial }) => serial !== null)) return;
			box.current = undefined;
			ignoredCodes.current.clear();
			setDoubts([]);
		},
	};
}
