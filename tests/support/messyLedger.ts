import type { Device } from "@/domain/device/device";

const KIND_WORDS = {
	PC: "Laptop",
	Display: "monitor",
	Printer: "Printer",
	Network: "SWITCH",
	Peripheral: "Peripheral",
	Other: "Other",
};
const STATUS_WORDS = {
	InOperation: "In use",
	UnderMaintenance: "Repair",
	Discarded: "retired",
};

/** The devices as a European office keeps them: a title, semicolons, gaps, day-first dates and decimal commas. */
export function messyCsv(devices: Device[]): string {
	const rows = devices.flatMap((device, index) => {
		const cells = [
			device.qrId,
			` ${device.name} `,
			KIND_WORDS[device.type],
			device.model,
			device.serial,
			device.ip ?? "DHCP",
			device.mac?.toLowerCase().replaceAll(":", "-") ?? "-",
			device.user,
			device.location,
			STATUS_WORDS[device.status],
			device.purchaseDate?.split("-").reverse().join(".") ?? "N/A",
			`${(device.purchasePrice / 100).toFixed(2).replace(".", ",")} $`,
			device.usefulLifeYears,
		];
		return index % 50 === 49 ? [cells.join(";"), ";;;"] : [cells.join(";")];
	});
	const headings =
		"ASSET TAG;Computer name;Category;Model;Serial No.;IP;MAC address;Assigned to;Room;Status;Purchased;Cost;Useful life";
	return ["\ufeffIT equipment, head office", "", headings, ...rows, ""].join(
		"\r\n",
	);
}
