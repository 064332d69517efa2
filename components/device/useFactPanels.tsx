import { useState } from "react";
import { CopyPanel } from "@/components/device/CopyPanel";
import { FactPanel } from "@/components/device/FactPanel";
import { ledger } from "@/config/ledger";
import type { FieldKey } from "@/domain/device/fields";

/** What a tap and a long press on a fact open. `shown` is its value as the user reads it. */
export function useFactPanels(
	deviceId: string,
	fieldKey: FieldKey,
	shown: string | null,
) {
	const [open, setOpen] = useState<"edit" | "copy">();
	const close = () => setOpen(undefined);
	return {
		edit: () => setOpen("edit"),
		copy: shown === null ? undefined : () => setOpen("copy"),
		panel:
			open === "edit" ? (
				<FactPanel deviceId={deviceId} fieldKey={fieldKey} onClose={close} />
			) : (
				open &&
				shown && (
					<CopyPanel
						title={ledger.fields().of(fieldKey).label}
						text={shown}
						onClose={close}
					/>
				)
			),
	};
}
