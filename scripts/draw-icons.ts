// Draws the app's icon, adaptive icon, splash mark and favicon into assets/.
import { chromium } from "@playwright/test";
import { colors } from "@/constants/theme";
import { LAUNCH_OPTIONS } from "@/tests/support/chromium";

// An asset tag, with a QR code's corner marks and a tick in place of the fourth.
const finder = (x: number, y: number) =>
	`<rect x="${x}" y="${y}" width="13" height="13" rx="3" fill="none" stroke="${colors.screen}" stroke-width="3.2"/>
	<rect x="${x + 4}" y="${y + 4}" width="5" height="5" rx="1" fill="${colors.screen}"/>`;
const TAG = `<path fill="${colors.paper}" fill-rule="evenodd"
	d="M46 10a6 6 0 0 1 8 0l20 17a6 6 0 0 1 2 4.5V81a7 7 0 0 1-7 7H31a7 7 0 0 1-7-7V31.5a6 6 0 0 1 2-4.5zM50 20a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9"/>
	${finder(33, 43)}${finder(54, 43)}${finder(33, 64)}
	<path d="M54 71l4.5 5L68 64.5" fill="none" stroke="${colors.primary}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;

const PICTURES = [
	{ file: "icon.png", side: 1024, scale: 0.86, ground: colors.primary },
	// Android's launchers may cut away all but the middle 61%.
	{ file: "adaptive-icon.png", side: 1024, scale: 0.6, ground: "none" },
	{ file: "splash.png", side: 512, scale: 0.7, ground: "none" },
	{ file: "favicon.png", side: 64, scale: 1, ground: colors.primary },
];

async function drawAll(): Promise<void> {
	const browser = await chromium.launch(LAUNCH_OPTIONS);
	for (const { file, side, scale, ground } of PICTURES) {
		const page = await browser.newPage({
			viewport: { width: side, height: side },
		});
		await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
			<rect width="100" height="100" fill="${ground}"/>
			<g transform="translate(50 50) scale(${scale}) translate(-50 -48)">${TAG}</g></svg>`);
		await page.screenshot({
			path: `assets/${file}`,
			omitBackground: ground === "none",
		});
	}
	await browser.close();
}

void drawAll();
