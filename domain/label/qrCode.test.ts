import { create } from "qrcode";
import { qrCodeOf } from "@/domain/label/qrCode";

const sizeAt = (errorCorrectionLevel, text: string) =>
	create(text, { errorCorrectionLevel }).modules.size + 8;

test("an ID of up to 24 characters gets level H, and a longer one keeps its modules large", () => {
	const [usual, long] = ["x".repeat(24), "x".repeat(60)];
	expect(qrCodeOf("EQ-000042").size).toBe(29);
	expect(qrCodeOf(usual).size).toBe(sizeAt("H", usual));
	expect(qrCodeOf(long).size).toBe(sizeAt("M", long));
});

test("half of a surrogate pair is coded as the replacement character, and a whole pair as itself", () => {
	expect(qrCodeOf("EQ-\ud83d")).toEqual(qrCodeOf("EQ-\ufffd"));
	expect(qrCodeOf("\ude00EQ")).toEqual(qrCodeOf("\ufffdEQ"));
	expect(qrCodeOf("EQ-😀")).not.toEqual(qrCodeOf("EQ-\ufffd\ufffd"));
});
