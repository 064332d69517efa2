import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folder = mkdtempSync(join(tmpdir(), "inspect-"));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(content: string | Uint8Array, ...options: string[]) {
	const path = join(folder, "ledger.csv");
	writeFileSync(path, content);
	return spawnSync(
		process.execPath,
		["--import", "tsx", "scripts/inspect.ts", path, ...options],
		{ encoding: "utf8" },
	);
}

test("prints the plan, with no uuid or timestamp", () => {
	const { stdout } = inspect(
		"Ledger\nName,Cost,Status,Dept\nA,31.40,,Sales\nB,,Lost,",
	);
	expect(JSON.parse(stdout)).toMatchObject({
		headerRow: 2,
		mapping: { name: "Name", purchasePrice: "Cost", status: "Status" },
		questions: ["Which status is “Lost”?"],
		offers: ["Give the default life to 1 device"],
		counts: { new: 1, update: 0, skip: 0, error: 1 },
		devices: [
			{
				row: 3,
				qrId: "EQ-000001",
				name: "A",
				purchasePrice: 3140,
				own: { Dept: "Sales" },
			},
		],
		errors: [{ row: 4 }],
	});
	expect(stdout).not.toMatch(/"id"|At"/);
});

test("the other sheets are named, and --sheet picks one", () => {
	const book = readFileSync("tests/fixtures/three-tabs.xlsx");
	expect(JSON.parse(inspect(book).stdout).questions[0]).toContain("“In use”");
	const { stdout } = inspect(book, "--sheet", "Disposed of");
	expect(JSON.parse(stdout).devices).toMatchObject([{ name: "Old PC" }]);
});

test("--cells prints the sheet", () => {
	expect(JSON.parse(inspect("a,\n,b", "--cells").stdout)).toEqual({
		A1: "a",
		B2: "b",
	});
});

test("an unreadable file exits 1 with the app's message", () => {
	expect(inspect("")).toMatchObject({
		status: 1,
		stdout: "",
		stderr: "Could not read this file. It is empty.\n",
	});
});
