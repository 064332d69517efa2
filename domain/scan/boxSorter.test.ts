import { createBoxSorter } from "@/domain/scan/boxSorter";
import { createScanGate } from "@/domain/scan/scanGate";
import { readingsOf } from "@/domain/scan/scanReadings";

const read = (decoded) => readingsOf(decoded, "serial");

/** How a phone reports a box's codes, as frames. */
const PHONES = {
	"all in each frame": (codes) => [codes, codes],
	"one a frame, in turn": (codes) => [...codes, ...codes].map((it) => [it]),
	"one a frame, each once": (codes) => codes.map((it) => [it]),
};

describe.each(Object.entries(PHONES))("codes come %s", (_, framesOf) => {
	function unpack(label = null) {
		const sorter = createBoxSorter(label);
		const gate = createScanGate();
		let list: string[] = [];
		let now = 0;
		const apply = ({ added, dropped }) => {
			list = [...list, ...added.map(({ text }) => text)].filter(
				(serial) => !dropped.some(({ text }) => text === serial),
			);
		};
		const standing = () => sorter.standing();
		return {
			box(...codes: string[]) {
				now += 3000;
				for (const frame of framesOf(codes)) {
					now += 100;
					for (const data of frame) gate.admits({ data, type: "code128" }, now);
					const view = gate.takeView();
					if (view)
						apply(
							sorter.see(
								view.codes.map(read),
								view.earlier.map(({ data }) => data),
							),
						);
				}
				apply(sorter.settle());
			},
			tap(text: string) {
				const { asked, leftOut } = standing();
				const shown = [...asked, ...leftOut.flat()];
				apply(sorter.choose(shown.find((it) => it.text === text)));
			},
			remove(serial: string) {
				list = list.filter((it) => it !== serial);
				sorter.takeOut(serial);
			},
			ignore: sorter.ignore,
			list: () => list,
			asked: () => standing().asked.map(({ text }) => text),
			leftOut: () => standing().leftOut.map(([{ code }]) => code),
		};
	}

	test("one tap serves every box, and the other codes are listed", () => {
		const it = unpack();
		it.box("1P20W0004PUS", "SPF3K9Z2A", "001EC947D49B", "33641872405");
		it.tap("PF3K9Z2A");
		it.box("1P20W0004PUS", "A41EC947D4A0", "71203954416", "SPF4M1X7B");
		expect(it.list()).toEqual(["PF3K9Z2A", "PF4M1X7B"]);
		expect(it.asked()).toEqual([]);
		expect(it.leftOut()).toHaveLength(5);
	});

	test("a prefix that was kept once is never removed", () => {
		const it = unpack();
		it.box("S4EVNX0R1");
		it.tap("S4EVNX0R1");
		it.box("S4EVNX0R2");
		expect(it.list()).toEqual(["S4EVNX0R1", "S4EVNX0R2"]);
	});

	test("a code that was removed stays out, until it is tapped", () => {
		const it = unpack();
		it.box("20W0004PUS");
		it.remove("20W0004PUS");
		it.box("20W0004PUS");
		it.box("20W0004PUS", "5CG1234XYZ");
		it.box("5CG1234XZA", "20W0004PUS");
		it.remove("5CG1234XZA");
		it.box("5CG1234XZA");
		expect([it.list(), it.asked()]).toEqual([["5CG1234XYZ"], []]);
		it.tap("5CG1234XZA");
		expect(it.list()).toEqual(["5CG1234XYZ", "5CG1234XZA"]);
	});

	test("a product number that was taken alone goes once two serials were beside it", () => {
		const it = unpack();
		it.box("20W0004PUS");
		it.box("20W0004PUS", "5CG1234XYZ");
		it.tap("5CG1234XYZ");
		it.box("20W0004PUS", "5CG1234XZA");
		it.box("20W0004PUS", "5CG1234XZB");
		expect(it.list()).toEqual(["5CG1234XYZ", "5CG1234XZA", "5CG1234XZB"]);
		expect([it.asked(), it.leftOut()]).toEqual([[], ["20W0004PUS"]]);
	});

	test("a model code as long as the serial is asked about, until a second box has it", () => {
		const it = unpack();
		it.box("5CG1234XYZ");
		it.box("20W0004PUS", "5CG1234XZA");
		expect(it.asked()).toEqual(["20W0004PUS"]);
		it.box("5CG1234XZB", "20W0004PUS");
		expect(it.list()).toEqual(["5CG1234XYZ", "5CG1234XZA", "5CG1234XZB"]);
		expect(it.asked()).toEqual([]);
	});

	test("a serial as long as a passed-over code is asked about", () => {
		const it = unpack();
		it.box("FGGQ6D1", "20W0004PUS");
		it.tap("FGGQ6D1");
		it.box("CNK8181G2C");
		it.box("CNK8181G2D");
		it.box("B4TR9D1", "20W0004PUS");
		expect(it.asked()).toEqual(["CNK8181G2C", "CNK8181G2D"]);
		it.tap("CNK8181G2C");
		expect(it.list().slice(2)).toEqual(["CNK8181G2C", "CNK8181G2D"]);
	});

	test("serials with only their length in common cost one tap, and two on a box are asked about", () => {
		const it = unpack();
		it.box("FGGQ6D1");
		it.box("7HJK2M3");
		it.tap("7HJK2M3");
		it.box("B4TR9X2");
		it.box("P2422HE", "9QW81Z4");
		expect(it.list()).toEqual(["FGGQ6D1", "7HJK2M3", "B4TR9X2"]);
		expect(it.asked()).toEqual(["P2422HE", "9QW81Z4"]);
	});

	test("a stack of boxes in one picture loses none of its serials", () => {
		const stack = ["PF3K9Z2A", "PF4M1X7B", "PF5N2Y8C", "PF6P3Z9D"];
		const it = unpack();
		it.box(...stack);
		it.tap("PF3K9Z2A");
		expect(it.asked()).toEqual(stack.slice(1));
		it.tap("PF4M1X7B");
		it.box(...stack);
		expect(it.list()).toEqual(stack);
	});

	test("an ignored code is not asked about again, nor one like it beside a serial", () => {
		const it = unpack();
		it.box("FGGQ6D1");
		it.box("CARTON-0001");
		it.ignore();
		it.box("CARTON-0001");
		it.box("CARTON-0002", "B4TR9D1");
		expect([it.list(), it.asked()]).toEqual([["FGGQ6D1", "B4TR9D1"], []]);
	});

	test.each(["TAG-0010", "001EC947D49B", "https://maker.example"])(
		"%s alone is not taken without a tap",
		(code) => {
			const it = unpack("TAG-0009");
			it.box(code);
			expect([it.list(), it.asked()]).toEqual([[], [code]]);
		},
	);
});
