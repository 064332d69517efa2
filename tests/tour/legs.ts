import { backupLeg } from "@/tests/tour/backup";
import { deliveryLeg } from "@/tests/tour/delivery";
import { deviceLeg } from "@/tests/tour/device";
import { importLeg } from "@/tests/tour/import";
import { labelsLeg } from "@/tests/tour/labels";
import { listLeg } from "@/tests/tour/list";
import { notesLeg } from "@/tests/tour/notes";
import { photoLeg } from "@/tests/tour/photo";
import { roundLeg } from "@/tests/tour/round";
import { scanLeg } from "@/tests/tour/scan";
import { settingsLeg } from "@/tests/tour/settings";
import { undoLeg } from "@/tests/tour/undo";
import { valueLeg } from "@/tests/tour/value";

/** Together they visit every screen and dialog. */
export const LEGS = Object.entries({
	list: listLeg,
	device: deviceLeg,
	notes: notesLeg,
	photo: photoLeg,
	scan: scanLeg,
	delivery: deliveryLeg,
	round: roundLeg,
	value: valueLeg,
	labels: labelsLeg,
	import: importLeg,
	undo: undoLeg,
	settings: settingsLeg,
	backup: backupLeg,
});
