import sortBy from "lodash/sortBy";
import { type Day, formatDay } from "@/domain/days";
import { type Device, makeAndModel } from "@/domain/device/device";
import { textSortKey } from "@/domain/list/sort";
import { type Column, type Report, signedBy } from "@/services/pdf/report";
import { fileUnder } from "@/utils/fileUnder";
import { valueKey } from "@/utils/searchKey";
import { countOf } from "@/utils/text";

const BLANK_NAME = `Name: ${"_".repeat(30)}`;

const COLUMNS: Column[] = [
	{ heading: "ID", share: 4 },
	{ heading: "Name", share: 6 },
	{ heading: "Make and model", share: 7 },
	{ heading: "Serial", share: 6 },
	{ heading: "Due back", share: 3.5 },
];

function sheetFor(devices: Device[], today: Day, terms: string | null): Report {
	return {
		kind: "Hand-over sheet",
		title: devices[0]?.user ?? BLANK_NAME,
		facts: [["Date", formatDay(today)]],
		tables: [
			{
				title: countOf(devices.length, "device"),
				columns: COLUMNS,
				rows: devices.map((device) => [
					device.qrId,
					device.name,
					makeAndModel(device),
					device.serial ?? "",
					device.dueBack ? formatDay(device.dueBack) : "",
				]),
			},
		],
		statement: [
			`For the ${devices.length > 1 ? "devices" : "device"} listed above`,
			...(terms?.split("\n") ?? []),
		],
		signers: [
			signedBy("Issued by"),
			signedBy("Received by"),
			signedBy("Returned to", "Returned on"),
		],
	};
}

/** A sheet to sign for each user among the devices, by name, and last one for those that have none. */
export function handOverSheets(
	devices: readonly Device[],
	today: Day,
	terms: string | null,
): Report[] {
	const byUser = new Map<string | null, Device[]>();
	for (const device of devices)
		fileUnder(byUser, valueKey(device.user), device);
	return sortBy(Array.from(byUser), ([user]) => user && textSortKey(user)).map(
		([, held]) => sheetFor(held, today, terms),
	);
}
