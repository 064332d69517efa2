import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useRef, useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
	DeviceFieldInput,
	type Focusable,
} from "@/components/device/DeviceFieldInput";
import { KindPicker } from "@/components/device/KindPicker";
import { useDeviceForm } from "@/components/device/useDeviceForm";
import { useLeaveGuard } from "@/components/device/useLeaveGuard";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Fact } from "@/components/ui/Fact";
import { FormBody } from "@/components/ui/FormBody";
import { Screen } from "@/components/ui/Screen";
import { useAfterPaint } from "@/components/ui/useAfterPaint";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { depreciationOn } from "@/domain/depreciation";
import { anotherLike, BLANK_INPUT, type DeviceInput } from "@/domain/device";
import {
	FIELD_KEYS,
	FIELDS,
	type FieldKey,
	fieldsIn,
	hasField,
	LEADING_FIELDS,
} from "@/domain/fields";
import type { Kind } from "@/domain/kinds";
import { formatAmount } from "@/domain/money";
import { useToday } from "@/hooks/useToday";
import { upcomingQrId } from "@/services/ledger/devices";
import { suggestValues } from "@/services/ledger/knownValues";
import { tryOrReport } from "@/stores/toast";

type Params = ScreenProps<"DeviceForm">["route"]["params"];

const SUGGESTIONS = 6;
const FIELDS_IN_VIEW = 6;

function newDeviceFor({
	likeDeviceId = "",
	qrId,
	serial,
	seenInRound,
}: Params): DeviceInput {
	const original = ledger.store.get("devices", likeDeviceId);
	if (original) return anotherLike(original, ledger.store.list("devices"));
	return {
		...BLANK_INPUT,
		qrId: qrId ?? null,
		serial: serial ?? null,
		location: seenInRound?.foundAt ?? null,
		usefulLifeYears: ledger.settings().defaultLife[BLANK_INPUT.type],
	};
}

export default function DeviceFormScreen({
	navigation,
	route: { params },
}: ScreenProps<"DeviceForm">) {
	const [editing] = useState(() =>
		ledger.store.get("devices", params.deviceId ?? ""),
	);
	const form = useDeviceForm(
		editing ?? newDeviceFor(params),
		editing,
		params.seenInRound,
	);
	const guard = useLeaveGuard(form.isDirty);
	const today = useToday();
	const insets = useSafeAreaInsets();
	const [showsAll, setShowsAll] = useState(false);
	const [focus, setFocus] = useState(params.focus && { key: params.focus });
	const inputs = useRef<Partial<Record<FieldKey, Focusable | null>>>({});
	// What is below the fold comes a frame later, unless the form opens there.
	const isSettled = useAfterPaint(true) || params.focus !== undefined;
	const isSaved = useRef(false);

	// After the render, because the field may have been folded away until now.
	useEffect(() => {
		if (focus) inputs.current[focus.key]?.focus();
	}, [focus]);

	const depreciation = depreciationOn(form.preview, today);
	const kind = form.draft.type as Kind;
	const leading: FieldKey[] = [
		"name",
		"qrId",
		...LEADING_FIELDS[kind],
		...fieldsIn("Purchase"),
	];
	const others = FIELD_KEYS.filter(
		(key) =>
			key !== "type" &&
			!leading.includes(key) &&
			hasField(form.preview.status, key),
	);

	function save() {
		const refused = form.validate();
		const first = [...leading, ...others].find((key) => refused.includes(key));
		if (first) {
			if (others.some((key) => refused.includes(key))) setShowsAll(true);
			setFocus({ key: first });
			return;
		}
		const device = !isSaved.current && tryOrReport(form.write);
		if (!device) return;
		isSaved.current = true;
		guard.leaveBy(() => {
			if (editing || params.seenInRound) navigation.goBack();
			else if (params.likeDeviceId)
				navigation.popTo("DeviceDetail", { deviceId: device.id });
			else navigation.replace("DeviceDetail", { deviceId: device.id });
		});
	}

	const inputFor = (key: FieldKey) => (
		<DeviceFieldInput
			key={key}
			ref={(input) => {
				inputs.current[key] = input;
			}}
			fieldKey={key}
			text={form.draft[key]}
			onChange={(text) => form.change(key, text)}
			problem={form.problems[key]}
			note={form.noteOn(key)}
			revealKey={focus?.key === key && focus}
			placeholder={
				key === "qrId" && !editing
					? `Automatic: ${upcomingQrId(ledger).qrId}`
					: undefined
			}
			currencySymbol={ledger.settings().currencySymbol}
			today={today}
			suggest={(typed) => suggestValues(ledger, key, typed, SUGGESTIONS)}
		/>
	);

	return (
		<Screen
			title={editing ? "Edit device" : "New device"}
			onBack={navigation.goBack}
			footer={
				<KeyboardStickyView offset={{ opened: insets.bottom }}>
					<Button label="Save" onPress={save} />
				</KeyboardStickyView>
			}
		>
			<FormBody>
				<KindPicker
					kind={kind}
					onChoose={(chosen) => form.change("type", chosen)}
				/>
				{leading.slice(0, isSettled ? undefined : FIELDS_IN_VIEW).map(inputFor)}
				{depreciation && (
					<Card>
						<Fact
							label="Monthly depreciation"
							value={formatAmount(depreciation.monthly, ledger.settings())}
						/>
						<Fact
							label="Book value today"
							value={formatAmount(depreciation.bookValue, ledger.settings())}
						/>
					</Card>
				)}
				{showsAll ? (
					others.map(inputFor)
				) : (
					<ActionRow
						label="More fields"
						caption={others.map((key) => FIELDS[key].label).join(", ")}
						icon={ChevronDown}
						color={colors.link}
						onPress={() => setShowsAll(true)}
					/>
				)}
			</FormBody>
			{guard.isAsking && (
				<ConfirmPanel
					title="Discard your changes?"
					message="What you typed here has not been saved."
					cancelLabel="Keep editing"
					confirmLabel="Discard"
					onConfirm={guard.discard}
					onClose={guard.stay}
				/>
			)}
		</Screen>
	);
}
