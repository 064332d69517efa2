import { createScanGate } from "@/domain/scan/scanGate";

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

test.each(["code39", "org.iso.Code39"])(
	"a %s counts at its second reading, and a misreading never",
	(type) => {
		const gate = createScanGate();
		const frames = ["404785", "4047B5", "404785", "404785"];
		expect(
			frames.map((data, index) => gate.admits({ data, type }, index * 500)),
		).toEqual([false, false, true, false]);
	},
);

test("the view takes a new code at once, and then follows what is still read", () => {
	const gate = createScanGate();
	const frames = ["A", "A", "B", "A", "A", "A", "A", "AC"];
	const views = frames.map((codes, index) => {
		for (const data of codes) gate.admits({ data }, index * 500);
		return (
			gate
				.takeView()
				?.codes.map(({ data }) => data)
				.join("") ?? "same"
		);
	});
	expect(views).toEqual(["A", "same", "B", "AB", "same", "same", "A", "AC"]);
});
