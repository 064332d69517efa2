import { useEffect, useMemo, useState } from "react";
import { type Photo, photosOf } from "@/domain/device/photo";
import { useLedger } from "@/hooks/useLedger";
import { openPhoto } from "@/services/platform/photoFiles";

export function usePhotosOf(deviceId: string): Photo[] {
	const all = useLedger(({ store }) => store.list("photos"));
	return useMemo(() => photosOf(all, deviceId), [all, deviceId]);
}

/** Undefined while the file is being opened, and null if it is missing. */
export function usePhotoUri(filePath: string): string | null | undefined {
	const [uri, setUri] = useState<string | null>();
	useEffect(() => {
		const opening = openPhoto(filePath).catch(() => undefined);
		void opening.then((photo) => setUri(photo?.uri ?? null));
		return () => void opening.then((photo) => photo?.close());
	}, [filePath]);
	return uri;
}
