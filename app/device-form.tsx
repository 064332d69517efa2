import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useDeferredValue, useMemo, useRef, useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { UnsavedId } from "@/components/camera/ScanFieldButton";
import { DeviceFieldInput } from "@/components/device/DeviceFieldInput";
import { useDeviceForm } from "@/components/device/useDeviceForm";
import { useLeaveGuard } from "@/components/device/useLeaveGuard";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Fact } from "@/components/ui/Fact";
import { FormBody } from "@/components/ui/FormBody";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { anotherLike } from "@/domain/device/anotherLike";
import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
} from "@/domain/device/device";
import { type FieldKey, missingPurchaseFields } from "@/domain/device/fields";
import { formOrder } from "@/domain/device/formOrder";
import { moneyAmong } from "@/domain/money/money";
import { depreciationOn } from "@/domain/value/depreciation";
import { writtenOffBy } from "@/domain/value/disposal";
import { useFields } from "@/hooks/useFields";
import { useLeaveOnceGone } from "@/hooks/useLeaveOnceGone";
import { useDevice } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { tryOrReport } from "@/stores/toast";

type Params = ScreenProps<"DeviceForm">["route"]["params"];

/** The field to type in, and the one to bring to the top where that is another. */
type Focus = { key?: FieldKey; top?: FieldKey };

/** About a phone's screen of them. The rest mount once those are drawn. */
const FIELDS_AT_FIRST = 7;

function newDeviceFor(
	{ kind = BLANK_INPUT.type, qrId, serial, seenInRound }: Params,
	original: Device | undefined,
): DeviceInput {
	if (original) return anotherLike(original, ledger.store.list("devices"));
	return {
		...BLANK_INPUT,
		type: kind,
		qrId: qrId ?? null,
		serial: serial ?? null,
		location: seenInRound?.foundAt ?? null,
		usefulLifeYears: ledger.settings().defaultLife[kind],
	};
}

export default function DeviceFormScreen(props: ScreenProps<"DeviceForm">) {
	const { deviceId, likeDeviceId } = props.route.params;
	const source = useDevice(deviceId ?? likeDeviceId ?? "");
	const hasSubject = !deviceId || source !== undefined;
	useLeaveOnceGone(hasSubject);
	return hasSubject && <DeviceForm {...props} source={source} />;
}

/** `source` is the device to edit or to copy, as it is now: an Undo can change it while the form is open. */
function DeviceForm({
	navigation,
	route: { params },
	source,
}: ScreenProps<"DeviceForm"> & { source: Device | undefined }) {
	const editing = params.deviceId ? source : undefined;
	const start = useMemo(
		() => editing ?? newDeviceFor(params, source),
		[editing, params, source],
	);
	const form = useDeviceForm(start, editing, params.seenInRound);
	const fields = useFields();
	const { leading, others } = formOrder(fields, start, !editing, form.preview);
	const guard = useLeaveGuard(form.isDirty);
	const insets = useSafeAreaInsets();
	const [focus, setFocus] = useState<Focus | undefined>(
		params.focus && { key: params.focus },
	);
	const [showsAll, setShowsAll] = useState(
		params.focus !== undefined && others.includes(params.focus),
	);
	const isWhole = useDeferredValue(true, params.focus !== undefined);
	const shownFields = isWhole ? leading.length : FIELDS_AT_FIRST;
	const isSaved = useRef(false);

	/** Where it is not, this goes to the first field that needs mending. */
	function isValid(): boolean {
		const refused = form.validate();
		const first = [...leading, ...others].find((key) => refused.includes(key));
		if (others.some((key) => refused.includes(key))) setShowsAll(true);
		if (first) setFocus({ key: first });
		return first === undefined;
	}

	function addSeveral() {
		if (!isValid()) return;
		guard.leaveBy(() =>
			navigation.replace("AddSeveral", { first: form.preview }),
		);
	}

	function save() {
		if (!isValid()) return;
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

	/** A picked date leads on to the price and the life, with all three in view. */
	function changeDate(key: FieldKey, day: string) {
		form.change(key, day);
		const blanks = missingPurchaseFields(form.preview);
		if (day) setFocus({ top: key, key: blanks.find((next) => next !== key) });
	}

	const inputFor = (key: FieldKey) => (
		<DeviceFieldInput
			key={key}
			fieldKey={key}
			isNew={!editing}
			text={form.draft[key] ?? ""}
			onChange={key === "purchaseDate" ? changeDate : form.change}
			problem={form.problems[key]}
			note={form.notes[key]}
			revealKey={(focus?.top ?? focus?.key) === key && focus}
			focusKey={focus?.key === key && focus}
		/>
	);

	return (
		<Screen
			title={editing ? "Edit device" : "New device"}
			onBack={navigation.goBack}
			footer={
				<KeyboardStickyView offset={{ opened: insets.bottom }}>
					<ButtonRow>
						{!editing && !params.seenInRound && (
							<Button tone="plain" label="Add several" onPress={addSeveral} />
						)}
						<Button label="Save" onPress={save} />
					</ButtonRow>
				</KeyboardStickyView>
			}
		>
			<UnsavedId value={form.preview.qrId}>
				<FormBody>
					{leading.slice(0, shownFields).map(inputFor)}
					{isWhole && <DepreciationPreview device={form.preview} />}
					{showsAll && others.map(inputFor)}
					{isWhole && !showsAll && (
						<ActionRow
							label="More fields"
							caption={others.map((key) => fields.of(key).label).join(", ")}
							icon={ChevronDown}
							color={colors.link}
							onPress={() => setShowsAll(true)}
						/>
					)}
				</FormBody>
			</UnsavedId>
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

function DepreciationPreview({ device }: { device: DeviceInput }) {
	const today = useToday();
	const depreciation = depreciationOn(device, today);
	if (!depreciation) return null;
	const { monthly, bookValue } = depreciation;
	const writtenOff = writtenOffBy(device, today);
	const amount = writtenOff ?? bookValue;
	const money = moneyAmong([monthly, amount], ledger.settings());
	return (
		<Card>
			<Fact label="Monthly depreciation" value={money(monthly)} />
			<Fact
				label={writtenOff === undefined ? "Book value today" : "Written off"}
				value={money(amount)}
			/>
		</Card>
	);
}
