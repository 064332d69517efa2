import once from "lodash/once";
import { ownAsset } from "@/services/platform/ownAsset.web";

const decoderWasm = () =>
	ownAsset(require("zxing-wasm/reader/zxing_reader.wasm"));

/** Gives expo-camera a decoder served by the app itself. Left alone, it would take one from a CDN. */
export const prepareDecoder = once(async (): Promise<void> => {
	const [{ BarcodeDetector, prepareZXingModule }, wasmUrl] = await Promise.all([
		import("barcode-detector/ponyfill"),
		decoderWasm(),
	]);
	await prepareZXingModule({
		overrides: { locateFile: () => wasmUrl },
		fireImmediately: true,
	});
	Object.assign(globalThis, { BarcodeDetector });
});
