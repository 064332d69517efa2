import { execFileSync } from "node:child_process";
import type { BrowserApp } from "@/tests/support/browserApp";

/** Drawn by zint, which shares no code with the app. */
export const barcodePicture = (text: string, symbology = "CODE128"): Buffer =>
	execFileSync("zint", [
		`--barcode=${symbology}`,
		"--height=30",
		"--quietzones",
		"--filetype=png",
		"--direct",
		`--data=${text}`,
	]);

/** Holds a box's sticker in front of the camera, its barcodes one above the other. */
export async function showBox(app: BrowserApp, ...texts: string[]) {
	const sticker = execFileSync("convert", [
		...texts.map(
			(text) =>
				`inline:data:image/png;base64,${barcodePicture(text).toString("base64")}`,
		),
		..."-bordercolor white -border 8 -background white -append png:-".split(
			" ",
		),
	]);
	await app.showPictures(`data:image/png;base64,${sticker.toString("base64")}`);
}
