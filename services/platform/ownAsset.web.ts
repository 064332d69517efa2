import memoize from "lodash/memoize";

/** One of the app's own files, as an address in memory that keeps working once the network is gone. */
export const ownAsset = memoize(async (path: string): Promise<string> => {
	// biome-ignore lint/style/noRestrictedGlobals: the path is a file of this build, on its own origin
	const response = await fetch(path);
	return URL.createObjectURL(await response.blob());
});
