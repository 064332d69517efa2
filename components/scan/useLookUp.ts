import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { doWithUndo } from "@/actions/undo";
import type { ScreenProps } from "@/constants/routes";
import type { Device } from "@/domain/device/device";
import type { Scan } from "@/domain/scan/scan";

export type CodeField = "qrId" | "serial";

export type Finding =
	| Scan
	| { kind: "several"; scans: Scan[] }
	| { kind: "assigned"; device: Device; field: CodeField };

export type LookUp = ReturnType<typeof useLookUp>;

/** What the Scanner does with a scan: it opens a device, and keeps anything else for its card. */
export function useLookUp() {
	const navigation = useNavigation<ScreenProps<"Scanner">["navigation"]>();
	const [finding, setFinding] = useState<Finding>();

	// The card goes on return. On the way out, a redraw would delay the next screen.
	useEffect(
		() => navigation.addListener("focus", () => setFinding(undefined)),
		[navigation],
	);

	const open = ({ id }: Device) =>
		navigation.navigate("DeviceDetail", { deviceId: id });

	return {
		finding,
		open,
		dismiss: () => setFinding(undefined),
		onScan: (scan: Scan) =>
			scan.kind === "device" ? open(scan.device) : setFinding(scan),
		onSight: (scans: Scan[]) =>
			setFinding(scans.length > 1 ? { kind: "several", scans } : scans[0]),
		register: (field: CodeField, code: string) =>
			navigation.navigate("DeviceForm", { [field]: code }),
		assign(write: () => Device, field: CodeField) {
			const done = doWithUndo(write, ({ name, qrId, serial }) =>
				field === "qrId"
					? `${name} is now ${qrId}`
					: `${name} now has the serial ${serial}`,
			);
			if (done) setFinding({ kind: "assigned", device: done.result, field });
		},
	};
}
