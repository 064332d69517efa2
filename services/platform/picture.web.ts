import type { Picture } from "@/services/platform/picture";

// expo-image-manipulator resamples in JavaScript here, which freezes the page for seconds.
export async function openPicture(uri: string): Promise<Picture> {
	const whole = Object.assign(new Image(), { src: uri });
	await whole.decode();
	return {
		width: whole.naturalWidth,
		height: whole.naturalHeight,
		async withCopy({ x, y, width, height, scale }, use, quality = 0.95) {
			const canvas = new OffscreenCanvas(
				Math.round(width * scale),
				Math.round(height * scale),
			);
			const pen = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
			pen.fillStyle = "white";
			pen.fillRect(0, 0, canvas.width, canvas.height);
			pen.imageSmoothingQuality = "high";
			pen.scale(scale, scale);
			pen.drawImage(whole, -x, -y);
			const copy = URL.createObjectURL(
				await canvas.convertToBlob({ type: "image/jpeg", quality }),
			);
			return use(copy).finally(() => URL.revokeObjectURL(copy));
		},
		close() {},
	};
}
