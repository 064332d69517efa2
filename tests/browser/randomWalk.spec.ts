import { checkLedger } from "@/services/ledger/checkLedger";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { expect, test } from "@/tests/support/browserTest";
import { messyCsv } from "@/tests/support/messyLedger";
import { seededDevices, seededRandom } from "@/tests/support/seededDevices";

const SEED = Number(process.env.SEED ?? 1);
const TEXTS = [
	"",
	"Desk-7",
	"営業 Köln 😀",
	"12",
	"1,299.50",
	"10.0.0.7",
	"aabbccddeeff",
	"=2+3",
	"EQ-000003",
	"Room 101",
	"-1",
	"x".repeat(120),
];
const CODES = [
	"EQ-000001",
	"EQ-000002",
	"eq-000003",
	"EQ-000004",
	"STICKER-1",
	"STICKER-2",
	"\u0001",
];
const FILES = {
	"Choose a file": {
		name: "ledger.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(messyCsv(seededDevices(20, 2))),
	},
	"Restore a backup": "tests/fixtures/format-1/backup.zip",
};

// Marks the controls that a user could reach, and returns their names.
const FIND_CONTROLS = `{
	const front = [...document.querySelectorAll('[role="alertdialog"]')].pop() ?? document.body;
	const all = front.querySelectorAll('button, [role="button"], [role="radio"], [role="tab"], [role="checkbox"], input:not([type="file"]), textarea');
	window.controls = [...all].filter((control) => control.checkVisibility() && control.ariaDisabled !== "true");
	controls.map((control) => ({ name: control.ariaLabel ?? "", takesText: "select" in control }));
}`;

test("500 random actions end with no crash, and a ledger that passes its own schema", async ({
	app,
	page,
}) => {
	test.setTimeout(600_000);
	const { next, pick } = seededRandom(SEED);
	const uses = new Map<string, number>();
	const screens = new Set<string>();
	let lastTapped = "";
	page.on("filechooser", (chooser) =>
		chooser
			.setFiles(FILES[lastTapped] ?? "assets/icon.png")
			.catch(() => "the page was reloaded"),
	);
	await app.open(seededDevices(8));

	for (let action = 1; action <= 500; action++) {
		const title = await page.getByRole("heading").first().innerText();
		screens.add(title);
		expect(title, `after ${lastTapped}, in action ${action}`).not.toBe(
			"Problem",
		);
		const controls: { name: string; takesText: boolean }[] =
			await page.evaluate(FIND_CONTROLS);

		if (action % 50 === 0) {
			await page.reload();
			await page.getByRole("heading").first().waitFor();
			await checkLedger(tablesOf(await app.storedLedger()));
		} else if (
			controls.some(({ name }) => name === "From photo") &&
			next() < 0.4
		) {
			await app.showCodes(pick(CODES));
			await page.waitForTimeout(500);
		} else {
			// What has been tried least is likeliest, and ways onward wear out slowest, so that the walk gets everywhere.
			const onward =
				/^(Save|Back|More|Scan|Cancel|Confirm|Preview|Start round|Inventory|List|Edit)$/;
			const kindOf = (name: string) =>
				`${title} ${name.includes(",") ? "row" : name.replace(/\d+/g, "")}`;
			const weights = controls.map(({ name }) =>
				onward.test(name) ? 0.25 : 1 / (1 + 3 * (uses.get(kindOf(name)) ?? 0)),
			);
			let left = next() * weights.reduce((sum, weight) => sum + weight);
			const chosen = weights.findIndex((weight) => {
				left -= weight;
				return left <= 0;
			});
			lastTapped = controls[chosen].name;
			uses.set(kindOf(lastTapped), (uses.get(kindOf(lastTapped)) ?? 0) + 1);
			const control = (
				await page.evaluateHandle(`controls[${chosen}]`)
			).asElement();
			const done = controls[chosen].takesText
				? control.fill(pick(TEXTS), { timeout: 8000 })
				: control.click({ timeout: 8000 });
			await done.catch(async (error) => {
				// Only a control that has gone meanwhile, with its message or its screen, may be missed.
				await page.evaluate(FIND_CONTROLS);
				const isOffered = await control.evaluate((it) =>
					(window as any).controls.includes(it),
				);
				if (isOffered) throw error;
			});
			await page.waitForTimeout(80);
		}
	}

	expect(screens.size).toBeGreaterThanOrEqual(10);
});
