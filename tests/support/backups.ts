import { resultRowOf } from "@/domain/round/round";
import { checkBackup, restoreBackup } from "@/services/backup/restoreBackup";
import { writeBackup } from "@/services/backup/writeBackup";
import { addNote } from "@/services/ledger/datedNotes";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { rebuildLastSeen } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import { addOwnField } from "@/services/ledger/ownFields";
import type { PhotoFiles } from "@/services/ledger/photoFiles";
import { addPhoto, setCaption } from "@/services/ledger/photos";
import { closeYear } from "@/services/ledger/yearBooks";
import { add, contentsOf } from "@/tests/support/ledgers";

export function mapFiles(values = new Map<string, Uint8Array>()) {
	const files: PhotoFiles = {
		list: async () => [...values.keys()],
		sizeOf: async (path) => values.get(path)?.length,
		read: async (path) => values.get(path),
		write: async (path, bytes) => void values.set(path, bytes),
		remove: async (path) => void values.delete(path),
	};
	return { ...files, values };
}

export const sourceOf = (bytes: Uint8Array) => ({
	size: bytes.length,
	read: async (offset: number, length: number) =>
		new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const quietly = () => {};

export async function backupOf(ledger: Ledger, files: PhotoFiles = mapFiles()) {
	const parts: Uint8Array[] = [];
	const write = async (bytes: Uint8Array) => void parts.push(bytes);
	await writeBackup(ledger, files, write, quietly);
	return Buffer.concat(parts);
}

export async function restore(
	ledger: Ledger,
	files: PhotoFiles,
	archive: Uint8Array,
) {
	const checked = await checkBackup(sourceOf(archive), quietly);
	await restoreBackup(ledger, files, checked, quietly);
}

/** What a backup must carry over: every table, with each photo's bytes in place of its path. */
export function keptBy(ledger: Ledger, files: ReturnType<typeof mapFiles>) {
	const { settings, photos, keptUndos, importedFiles, ...others } = contentsOf(
		ledger,
	) as any;
	return {
		...others,
		settings: { ...settings[0], lastBackupAt: null },
		photos: photos.map(({ filePath, ...photo }) => {
			const bytes = files.values.get(filePath);
			return { ...photo, bytes: bytes && Buffer.from(bytes).toString("hex") };
		}),
	};
}

/** Puts rows in every table. */
export async function fillEveryTable(
	ledger: Ledger,
	files: PhotoFiles,
	pictures: Uint8Array[] = [1, 2, 3].map((n) => new Uint8Array(40 * n).fill(n)),
) {
	const { store } = ledger;
	const laptop = add(ledger, "営業-LT-01 💻", {
		manufacturer: "Lenovo",
		model: "ThinkPad T14",
		serial: "004210",
		os: "Windows 11 Pro",
		ip: "fe80::1",
		mac: "AA:BB:CC:DD:EE:FF",
		port: "Gi1/0/7",
		user: "Front desk",
		location: "Köln",
		purchaseDate: "2024-02-29",
		purchasePrice: 129_999,
		usefulLifeYears: 4,
		notes: 'Two lines,\nwith "quotes" and a \\',
	});
	const printer = add(ledger, "Printer-01", { type: "Printer" });
	const department = addOwnField(ledger, "Department");
	editDevice(ledger, printer.id, {
		user: "Post room",
		[department.id]: "総務",
	});
	addNote(ledger, printer.id, {
		text: "Paper jam 紙詰まり",
		day: "2026-03-03",
	});
	const lost = add(ledger, "Dock-01", { type: "Peripheral" });
	add(ledger, "Old switch", { type: "Network", status: "Discarded" });

	for (const [place, picture] of pictures.entries()) {
		const owner = place === 0 ? printer : laptop;
		const { id } = await addPhoto(ledger, files, owner.id, picture);
		if (place === 1) setCaption(ledger, id, "Serial plate 銘板");
	}

	closeYear(ledger, 2025 * 12 + 11);

	const at = ledger.now().toISOString();
	const [past, open] = [ledger.newId(), ledger.newId()];
	const seen = { foundAt: "Room 101", reason: null, at };
	store.put("rounds", {
		id: past,
		number: 1,
		name: "Autumn",
		startedAt: at,
		finishedAt: at,
		state: "Finished",
		progress: { checked: 1, total: 2 },
		scope: null,
	});
	store.put("roundResults", {
		id: past,
		rows: [
			resultRowOf(laptop, "Scanned", seen),
			resultRowOf(lost, "NotFound", { foundAt: null, reason: null, at: null }),
		],
	});
	rebuildLastSeen(ledger);
	store.put("finds", { deviceId: printer.id, at, afterRound: 1 });
	store.put("rounds", {
		id: open,
		number: 2,
		name: "Winter",
		startedAt: at,
		finishedAt: null,
		state: "Open",
		progress: null,
		scope: { locations: ["Köln", null], kinds: [] },
	});
	for (const { id: deviceId } of [laptop, lost]) {
		store.put("checks", {
			roundId: open,
			deviceId,
			checkedAt: at,
			method: "Manual",
			reason: "On loan",
			foundAt: "Room 101",
			moved: null,
		});
	}
	deleteDevice(ledger, lost.id);
}
