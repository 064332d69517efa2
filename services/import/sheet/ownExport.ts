import { type Day, isDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { readWrittenDay } from "@/services/import/words/writtenDays";
import { serialOfDay, serialOfMoment } from "@/services/xlsx/dateSerials";
import { type Cell, type SheetRow, textOf } from "@/services/xlsx/workbook";

/** Where an export of this app keeps what is not a field. A column that was deleted is -1. */
export type OwnColumns = Record<
	"id" | "createdAt" | "updatedAt" | "bookValue",
	number
>;

export function ownColumnsIn(headings: string[]): OwnColumns | undefined {
	const own = {
		id: headings.indexOf("id"),
		createdAt: headings.indexOf("createdAt"),
		updatedAt: headings.indexOf("updatedAt"),
		bookValue: headings.indexOf("bookValue"),
	};
	const isOwn =
		headings.includes("qrId") && Math.max(own.id, own.updatedAt) >= 0;
	return isOwn ? own : undefined;
}

/** As against a row that the user has typed below the exported ones. */
export const isExported = (own: OwnColumns | undefined, { cells }: SheetRow) =>
	own !== undefined &&
	(cells[own.id] !== undefined || cells[own.updatedAt] !== undefined);

const MINUTE = 1 / 1440;
const MILLISECOND = MINUTE / 60_000;
const ZONE_STEP = 15 * MINUTE;

/** The latest serial that a cell can stand for. Saved as CSV, it has lost its seconds, and perhaps the order of its day. */
function latestSerial(
	cell: Cell | undefined,
	near: number,
): number | undefined {
	if (typeof cell === "number") return cell + MILLISECOND;
	if (typeof cell === "object" && "serial" in cell && cell.serial)
		return cell.serial + MILLISECOND;
	const text = textOf(cell);
	const [, hours, minutes, half] =
		/(\d\d?):(\d\d)(?::\d\d)?\s*([ap]m)?/i.exec(text.slice(0, 60)) ?? [];
	const written = readWrittenDay(text, false) ?? {};
	const days: Day[] =
		typeof written === "string" ? [written] : Object.values(written);
	const day = days.filter(isDay).map(serialOfDay);
	if (!hours || day.length === 0) return undefined;
	const hour = half
		? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0)
		: Number(hours);
	const isThatDay = day.includes(Math.floor(near));
	return (
		(isThatDay ? Math.floor(near) : Math.min(...day)) +
		(hour * 60 + Number(minutes) + 1) * MINUTE
	);
}

/** Whether the device has changed since this row was exported. */
export function isOutdated(
	own: OwnColumns,
	{ cells }: SheetRow,
	device: Device,
): boolean {
	const changed = serialOfMoment(device.updatedAt);
	const exported = latestSerial(cells[own.updatedAt], changed);
	if (exported === undefined) return cells[own.updatedAt] !== undefined;
	// The times are local. The day that the device was added shows how far the phone has travelled since.
	const created = serialOfMoment(device.createdAt);
	const asExported =
		textOf(cells[own.id]) === device.id
			? latestSerial(cells[own.createdAt], created)
			: undefined;
	const travel = Math.round(((asExported ?? created) - created) / ZONE_STEP);
	return changed + travel * ZONE_STEP > exported;
}
