import { qrKey } from "@/domain/device/qrId";
import {
	areAkin,
	type BoxCode,
	isOnSeveralBoxes,
	judgeCode,
	serialsAmong,
} from "@/domain/scan/boxVerdict";
import type { Reading } from "@/domain/scan/scanReadings";

/** What the list must do. A dropped serial was taken without a tap, and has proved to be on several boxes. */
export type Moves = { added: Reading[]; dropped: Reading[] };

/**
 * Sorts the codes on a delivery's boxes. Each is a serial, waits for the rest of its box, is asked about, or is
 * left out where the user can see it. `label` is the ID on the first device's sticker.
 */
export function createBoxSorter(label: string | null) {
	const seen = new Map<string, BoxCode>();
	const serials = new Set<BoxCode>();
	const open = new Map<BoxCode, "waiting" | "asked">();
	const leftOut = new Set<BoxCode>();
	const passed = new Set<BoxCode>();
	const tapped = new Set<BoxCode>();
	/** The keys of what the user took out of the list, or ignored. */
	const refused = new Set<string>();

	const judge = (code: BoxCode) =>
		judgeCode(code, { serials: [...serials], passed: [...passed], label });
	const isRefused = ({ readings }: BoxCode) =>
		readings.some(({ text }) => refused.has(qrKey(text)));
	const openCodes = (state: "waiting" | "asked") =>
		[...open.keys()].filter((code) => open.get(code) === state);

	function place(code: BoxCode, serial?: Reading): void {
		for (const group of [open, serials, leftOut]) group.delete(code);
		code.serial = serial;
		(serial ? serials : leftOut).add(code);
	}

	/** Takes `first` as a serial, then judges every open code by what is known now. */
	function sort(first?: [BoxCode, Reading]): Moves {
		const moves: Moves = { added: [], dropped: [] };
		function take(code: BoxCode, reading: Reading) {
			place(code, reading);
			passed.delete(code);
			moves.added.push(reading);
		}
		if (first) take(...first);
		for (const code of open.keys()) {
			const verdict = judge(code);
			if (verdict.kind === "serial") take(code, verdict.reading);
		}
		for (const code of [...open.keys(), ...serials]) {
			const { serial } = code;
			if (serial && (tapped.has(code) || !isOnSeveralBoxes(code))) continue;
			if (judge(code).kind !== "other") continue;
			if (serial) moves.dropped.push(serial);
			place(code);
		}
		return moves;
	}

	function codeFor(whole: Reading, readings: Reading[]): BoxCode {
		const code = seen.get(whole.code) ?? {
			whole,
			readings,
			showings: 0,
			beside: new Set(),
			near: new Set(),
		};
		seen.set(whole.code, code);
		return code;
	}

	return {
		/** Takes the readings of each code in one picture, and the codes that had been read a moment before. */
		see(view: Reading[][], earlier: string[]): Moves {
			const codes = view.flatMap((readings) =>
				readings[0] ? codeFor(readings[0], readings) : [],
			);
			const before = earlier.flatMap((text) => seen.get(text) ?? []);
			for (const code of codes) {
				if (!before.includes(code)) code.showings++;
				for (const other of [...codes, ...before]) {
					if (other === code) continue;
					if (codes.includes(other)) code.beside.add(other);
					code.near.add(other);
					other.near.add(code);
				}
				if (code.serial || open.has(code)) continue;
				if (isRefused(code)) place(code);
				else {
					leftOut.delete(code);
					open.set(code, "waiting");
				}
			}
			return sort();
		},

		/** The box has had time to show all its codes. One that nothing rivals is taken, and the rest are asked about. */
		settle(): Moves {
			const waiting = openCodes("waiting");
			const [code, rival] = [...open.keys()].filter(
				(it) =>
					serials.size === 0 ||
					(waiting.includes(it) && judge(it).kind === "likely"),
			);
			for (const it of waiting) open.set(it, "asked");
			const verdict = code && !rival ? judge(code) : undefined;
			const isAlone = code && serialsAmong(code.beside).length === 0;
			return sort(
				isAlone && verdict?.kind === "likely"
					? [code, verdict.reading]
					: undefined,
			);
		},

		/** The user's tap on a reading. It passes over the other open codes of that box. */
		choose(reading: Reading): Moves {
			const code = codeFor(reading, [reading]);
			const isFirst = serials.size === 0;
			for (const other of open.keys()) {
				if (other === code) continue;
				// A code much like the first serial may be the next box's, so its question stays.
				if (areAkin(code, other)) passed[isFirst ? "add" : "delete"](other);
				else if (isFirst || code.beside.has(other)) {
					passed.add(other);
					place(other);
				}
			}
			tapped.add(code);
			return sort([code, reading]);
		},

		/** None of the codes asked about is a serial. */
		ignore(): void {
			for (const code of openCodes("asked")) {
				refused.add(qrKey(code.whole.text));
				passed.add(code);
				place(code);
			}
		},

		/** The serial has left the list, and stays out. With the last one gone, the choice is open again. */
		takeOut(serial: string): void {
			refused.add(qrKey(serial));
			for (const code of serials) if (code.serial?.text === serial) place(code);
			if (serials.size === 0) passed.clear();
		},

		isSerial: (code: string) => seen.get(code)?.serial !== undefined,

		/** What the screen shows. The latest of the codes left out comes first. */
		standing: () => ({
			hasSerial: serials.size > 0,
			waiting: openCodes("waiting").map(({ whole }) => whole.code),
			asked: openCodes("asked").flatMap(({ readings }) => readings),
			leftOut: [...leftOut].reverse().map(({ readings }) => readings),
		}),
	};
}
