import mapValues from "lodash/mapValues";
import { z } from "zod";
import { FIRST_YEAR, LAST_YEAR } from "@/domain/days";
import { KINDS } from "@/domain/device/kinds";
import { STATUSES } from "@/domain/device/statuses";
import { DECIMAL_CHOICES } from "@/domain/settings";
import type {
	ClosedRows,
	ClosedYear,
	NotedRow,
} from "@/domain/value/closedYear";
import {
	type BookedDevice,
	type Movements,
	NO_MOVEMENTS,
	STANDINGS,
} from "@/domain/value/yearEnd";
import { ownFields } from "@/services/storage/deviceTables";
import {
	asColumns,
	blank,
	count,
	day,
	id,
	kind,
	life,
	moment,
	ownValues,
	type TableSpec,
	text,
} from "@/services/storage/tableSpec";

export const closedYears: TableSpec<ClosedYear> = {
	schema: z.object({
		id,
		lastMonth: z
			.int()
			.min(FIRST_YEAR * 12)
			.max(LAST_YEAR * 12 + 11),
		closedAt: moment,
		closedOn: day,
		currencySymbol: z.string(),
		currencyDecimals: z.literal(DECIMAL_CHOICES),
		fields: z.array(ownFields.schema),
	}),
	addedIn: 3,
};

const closedRow = z.object({
	device: z.object({
		id,
		qrId: z.string(),
		name: z.string(),
		type: kind,
		location: text,
		status: z.enum(STATUSES),
		purchaseDate: blank(day),
		purchasePrice: blank(count),
		usefulLifeYears: blank(life),
		discardedOn: blank(day),
		salePrice: blank(count),
		own: ownValues,
	}),
	standing: z.enum(STANDINGS),
	movements: z.object(mapValues(NO_MOVEMENTS, () => z.int())),
	note: z.object({ day, text: z.string() }).optional(),
});

const deviceColumns = asColumns<BookedDevice>(
	(cells) => ({
		id: cells[0],
		qrId: cells[1],
		name: cells[2],
		type: cells[3],
		location: cells[4],
		status: cells[5],
		purchaseDate: cells[6],
		purchasePrice: cells[7],
		usefulLifeYears: cells[8],
		discardedOn: cells[9],
		salePrice: cells[10],
		own: cells[11],
	}),
	({ type }) => KINDS.includes(type),
);

const movementColumns = asColumns<Movements>((cells) => ({
	opening: cells[0],
	corrections: cells[1],
	additions: cells[2],
	depreciation: cells[3],
	disposals: cells[4],
	closing: cells[5],
	openingCost: cells[6],
	costCorrections: cells[7],
	disposedCost: cells[8],
	closingCost: cells[9],
	proceeds: cells[10],
	gain: cells[11],
	lateProceeds: cells[12],
}));

type PackedRow = [unknown, NotedRow["standing"], unknown, NotedRow["note"]?];

function packRow({ device, standing, movements, note }: NotedRow): PackedRow {
	const row: PackedRow = [
		deviceColumns.pack(device),
		standing,
		movementColumns.pack(movements),
	];
	if (note) row.push(note);
	return row;
}

const unpackRow = (cells: PackedRow): NotedRow => ({
	device: deviceColumns.unpack(cells[0]),
	standing: cells[1],
	movements: movementColumns.unpack(cells[2]),
	note: cells[3],
});

/** Not owned by the devices, since a closed year outlives them. */
export const closedRows: TableSpec<ClosedRows> = {
	schema: z.object({
		id,
		rows: z.array(closedRow),
		proceeds: z.array(z.tuple([id, count])),
	}),
	packing: {
		pack: (year) => ({ ...year, rows: year.rows.map(packRow) }),
		unpack(stored) {
			const year = stored as Omit<ClosedRows, "rows"> & { rows: PackedRow[] };
			return { ...year, rows: year.rows.map(unpackRow) };
		},
	},
	partOf: (yearId) => yearId,
	addedIn: 3,
};
