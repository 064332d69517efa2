import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DeviceRow } from "@/components/device/DeviceRow";
import { Button } from "@/components/ui/Button";
import { NearMatches } from "@/components/ui/NearMatches";
import { Panel } from "@/components/ui/Panel";
import { SearchField } from "@/components/ui/SearchField";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, space } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import { isEquipmentCode, qrKey } from "@/domain/device/qrId";
import type { Search } from "@/domain/list/search";
import type { Suggestions } from "@/services/ledger/suggestDevices";
import { dotted, groupDigits } from "@/utils/text";

export type DevicePickerProps = {
	suggest: (typed: string, byWords?: true) => Suggestions;
	onPick: (device: Device) => void;
	/** Given, text that is no device's ID can be taken as a new one. */
	onUnknown?: (code: string) => void;
	onClose: () => void;
};

/** Finds one device as its ID, name or serial is typed. */
export function DevicePicker({
	title,
	suggest,
	onPick,
	onUnknown,
	onClose,
}: DevicePickerProps & { title: string }) {
	const [{ query: typed, byWords }, setSearch] = useState<Search>({
		query: "",
	});
	const { devices, more, exact } = suggest(typed, byWords);
	const near = devices.length === 0 && suggest(typed, true);
	const code = typed.trim();
	const isFreeId =
		isEquipmentCode(code) && !(exact && qrKey(exact.qrId) === qrKey(code));
	const takeAsId = onUnknown && isFreeId ? () => onUnknown(code) : undefined;
	const submit = () => {
		if (exact) onPick(exact);
		else if (devices.length === 0) takeAsId?.();
	};
	const summary =
		devices.length === 0
			? code
				? "No device matches. Try part of its ID, name or serial."
				: "No equipment yet."
			: more > 0 && `${groupDigits(more)} more. Type to narrow them down.`;
	return (
		<Panel
			title={title}
			onClose={onClose}
			action={
				takeAsId && (
					<Button
						tone={devices.length > 0 ? "plain" : "primary"}
						label="Continue with this ID"
						onPress={takeAsId}
					/>
				)
			}
		>
			<SearchField
				isOnPanel
				autoFocus
				value={typed}
				onChange={(query) => setSearch({ query })}
				onSubmit={submit}
				placeholder="ID, name or serial"
			/>
			<View style={styles.results}>
				<View>
					{devices.map((device) => (
						<DeviceRow
							key={device.id}
							device={device}
							caption={dotted(device.qrId, device.serial, device.location)}
							onPress={() => onPick(device)}
						/>
					))}
				</View>
				<SpokenText variant="note" color={colors.onSelected}>
					{summary || ""}
				</SpokenText>
				{near && near.devices.length > 0 && (
					<NearMatches
						count={near.devices.length + near.more}
						onShow={() => setSearch({ query: typed, byWords: true })}
					/>
				)}
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	// As tall as a full list, so that the field stays put while the matches change.
	results: { minHeight: 850, gap: space.medium },
});
