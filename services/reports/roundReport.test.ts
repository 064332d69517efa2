/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { sinceTheRound } from "@/services/ledger/roundSequel";
import "@/tests/support/phoneSkia";
import { PDFDocument } from "@cantoo/pdf-lib";
import { A4, LETTER, paperIn } from "@/domain/label/paper";
import { summariseRound } from "@/domain/round/roundSummary";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { finishRound, resultRows, startRound } from "@/services/ledger/rounds";
import { writeReports } from "@/services/pdf/writeReport";
import { loadPen } from "@/services/platform/pen";
import { roundReport } from "@/services/reports/roundReport";
import { devicesInUse } from "@/tests/support/devicesInUse";
import { add, memoryLedger } from "@/tests/support/ledgers";

const reportOf = (ledger, round) =>
	roundReport(
		round,
		summariseRound(round, resultRows(ledger, round)),
		"2027-01-06T12:00:00.000Z",
		sinceTheRound(ledger, round, resultRows(ledger, round)),
	);

async function pagesOf(report, load = loadPen) {
	const bytes = await writeReports(
		{ reports: [report], paper: LETTER, onProgress: () => {} },
		load,
	);
	return (await PDFDocument.load(new Uint8Array(bytes))).getPageCount();
}

test.each([1, 50, 51, 400])(
	"400 devices in %i locations, with 20 exceptions, take at most three pages",
	async (locations) => {
		const devices = devicesInUse(400).map((device, index) => ({
			...device,
			location: `Room ${index % locations}`,
		}));
		const ledger = memoryLedger(devices);
		startRound(ledger, "Annual");
		for (const [index, { id }] of devices.slice(10).entries())
			checkDevice(
				ledger,
				id,
				byScan(index < 10 ? "The second floor's store room" : null),
			);
		const report = reportOf(ledger, finishRound(ledger));
		expect(report.headline).toBe(
			"390 of 400 devices checked, with 20 exceptions",
		);
		const { rows } = report.tables[1];
		expect(rows.reduce((sum, row) => sum + Number(row[1]), 0)).toBe(400);
		expect(await pagesOf(report)).toBeLessThanOrEqual(3);
	},
);

test("an open round's report says that it is one, and calls nothing missing", () => {
	const ledger = memoryLedger(devicesInUse(3));
	const report = reportOf(ledger, startRound(ledger, "Annual"));
	expect(report.kind).toBe("Interim round report");
	expect(report.headline).toBe("0 of 3 devices checked so far");
	expect(JSON.stringify(report)).not.toContain("Not found");
});

test("Skia starts only for letters that Helvetica lacks, and draws each of them once", async () => {
	async function drawnFor(...names: string[]) {
		const ledger = memoryLedger();
		for (const name of names) add(ledger, name);
		startRound(ledger, "Annual");
		const pen = await loadPen();
		const draw = jest.spyOn(pen, "draw");
		const load = jest.fn(async () => pen);
		await pagesOf(reportOf(ledger, finishRound(ledger)), load);
		return (
			load.mock.calls.length > 0 && draw.mock.calls.map(([text]) => text).sort()
		);
	}
	expect(await drawnFor("Büro “1”", "Cafe\u0301")).toBe(false);
	expect(await drawnFor("Łąka", "Łąk", "مكتب 1")).toEqual([
		"a",
		"k",
		"ą",
		"Ł",
		"مكتب 1",
	]);
});

test("the paper is the region's", () => {
	expect(["US", "CA", "PH", "GB", "JP", null].map(paperIn)).toEqual([
		LETTER,
		LETTER,
		LETTER,
		A4,
		A4,
		A4,
	]);
});
