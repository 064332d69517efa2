import { createScanGate } from "@/domain/scanGate";

const admitted = (gate, frames: [string, number][]) =>
	frames.filter(([data, at]) => gate.admits({ data }, at));

test("a label that stays in view counts once, and again after it has left", () => {
	const frames = Array.from({ length: 50 }, (_, index) => ["A", index * 300]);
	expect(admitted(createScanGate(), [...frames, ["a ", 20_000]])).toEqual([
		["A", 0],
		["a ", 20_000],
	]);
});

test("another label counts at once, and two in view do not take turns", () => {
	const frames = Array.from({ length: 40 }, (_, index) => [
		"AB"[index % 2],
		index * 100,
	]);
	expect(admitted(createScanGate(), frames)).toEqual([
		["A", 0],
		["B", 100],
	]);
});

test("a label still in view after a pause does not count again", () => {
	const gate = createScanGate();
	gate.admits({ data: "A" }, 0);
	gate.resume(60_000);
	expect(
		admitted(gate, [
			["A", 60_500],
			["B", 60_600],
		]),
	).toEqual([["B", 60_600]]);
});

test("a label that had left before the pause counts at once after it", () => {
	const gate = createScanGate();
	gate.admits({ data: "A" }, 0);
	gate.forgetPassed(10_000);
	gate.resume(60_000);
	expect(gate.admits({ data: "A" }, 60_100)).toBe(true);
});
