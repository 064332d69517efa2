import { create } from "qrcode";
import { qrCodeOf } from "@/domain/qrCode";

const sizeAt = (errorCorrectionLevel, text: string) =>
	create(text, { errorCorrectionLevel }).modules.size + 8;

test("an ID of up to 24 characters gets level H, and a longer one keeps its modules large", () => {
	const [usual, long] = ["x".repeat(24), "x".repeat(60)];
	expect(qrCodeOf("EQ-000042").size).toBe(29);
	expect(qrCodeOf(usual).size).toBe(sizeAt("H", usual));
	expect(qrCodeOf(long).size).toBe(sizeAt("M", long));
});
