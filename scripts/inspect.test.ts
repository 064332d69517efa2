import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folder = mkdtempSync(join(tmpdir(), "inspect-"));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(content: string, ...options: string[]) {
	const path = join(folder, "ledger.csv");
	writeFileSync(path, content);
	return spawnSync(
		process.execPath,
		["--import", "tsx", "scripts/inspect.ts", path, ...options],
		{ encoding: "utf8" },
	);
}

test("prints the plan, with no uuid or timestamp", () => {
	const { stdout } = inspect("Ledger\nName,Cost,Status\nA,31.40,\nB,,Lost");
	expect(JSON.parse(stdout)).toMatchObject({
		headerRow: 2,
		mapping: { name: "Name", purchasePrice: "Cost", status: "Status" },
		questions: ["Which status is “Lost”?"],
		counts: { new: 1, update: 0, skip: 0, error: 1 },
		devices: [{ row: 3, qrId: "EQ-000001", name: "A", purchasePrice: 3140 }],
		errors: [{ row: 4 }],
	});
	expect(stdout).not.toMatch(/"id"|At"/);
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
