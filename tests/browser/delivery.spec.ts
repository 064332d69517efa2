import { execFileSync } from "node:child_process";
import { showBox } from "@/tests/support/barcodes";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

const LAPTOPS = Array.from({ length: 20 }, (_, index) => ({
	name: `LT-${String(index + 1).padStart(2, "0")}`,
	qrId: `EQ-${String(index + 1).padStart(6, "0")}`,
	serial: `PF${(2_000_000_000 + index * 7_654_321).toString(36).toUpperCase()}`,
	model: "ThinkPad T14",
	purchasePrice: 120_000,
}));

test("twenty laptops are registered from their boxes, and their labels printed, in ten taps with the purchase in view", async ({
	app,
	page,
}) => {
	test.slow();
	await app.open([]);
	await page.evaluate(
		"window.taps = 0; addEventListener('pointerdown', () => taps++, true)",
	);
	await app.button("Add").first().click();
	await app.field("Name").click();
	await page.keyboard.type("LT-01");
	await app.field("Model").click();
	await page.keyboard.type("ThinkPad T14");
	await app.tap("Purchase date");
	await app.dialog().getByRole("button", { name: /^1 / }).click();
	await expect(app.field("Purchase price")).toBeFocused();
	await page.keyboard.type("1200");
	await app.tap("Add several");
	await expect(app.text(/1,200/)).toBeInViewport();
	for (const [index, { serial }] of LAPTOPS.entries()) {
		const mac = `001EC947D4${(160 + index).toString(16).toUpperCase()}`;
		await showBox(app, "1P20W0004PUS", `S${serial}`, mac);
		if (index === 0) await app.row(serial).click();
		await expect(app.text(`Added ${serial}`)).toBeVisible();
	}
	await app.tap("Save all 20");
	await app.tap("Print labels");
	const { bytes } = await app.download("Share PDF");

	const taps = await page.evaluate("taps");
	console.log("Taps for 20 laptops and their labels:", taps);
	expect(taps).toBeLessThanOrEqual(10);
	expect((await app.storedLedger()).store.list("devices")).toEqual(
		expect.arrayContaining(LAPTOPS.map((one) => expect.objectContaining(one))),
	);
	// zbar loses codes among many, so it reads the page in overlapping parts.
	const printed = execFileSync(
		"sh",
		[
			"-c",
			"pdftoppm -r 200 -gray - | convert - -crop 3x12+100+220@ +repage miff:- | zbarimg --quiet --raw --nodbus -",
		],
		{ input: bytes, encoding: "utf8" },
	);
	expect([...new Set(printed.trim().split("\n"))].sort()).toEqual(
		LAPTOPS.map(({ qrId }) => qrId),
	);
});

test("another like this shows the purchase that it copied without a scroll", async ({
	app,
}) => {
	await app.open([], (ledger) =>
		add(ledger, "LT-01", {
			purchaseDate: "2023-03-10",
			purchasePrice: 120_000,
		}),
	);
	await app.row("LT-01").click();
	await app.tap("Add another like this");
	await expect(app.button("Purchase date, 10 Mar 2023")).toBeInViewport({
		ratio: 1,
	});
	await expect(app.field("Purchase price")).toBeInViewport({ ratio: 1 });
});
