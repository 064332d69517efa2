import { interpretPicture, type Scan } from "@/domain/scan";

const known = (id: string) => ({ kind: "device", device: { id } }) as Scan;
const unknown = (code: string): Scan => ({ kind: "unknown", code });

test.each<[Scan[], Scan, number]>([
	[[], { kind: "unusable" }, 0],
	[[{ kind: "unusable" }, unknown("a"), unknown("A")], unknown("a"), 1],
	[[unknown("maker"), known("1"), known("1")], known("1"), 1],
	[[known("1"), known("2")], known("1"), 2],
])(
	"picture %# stands for its best code, and counts its rivals",
	(scans, scan, labels) => {
		expect(interpretPicture(scans)).toEqual({ scan, labels });
	},
);
