import mapValues from "lodash/mapValues";
import { z } from "zod";
import type { DatedNote } from "@/domain/device/datedNote";
import type { Device } from "@/domain/device/device";
import { FIELD_KEYS, FIELDS, type Field } from "@/domain/device/fields";
import {
	deviceIdOfEntry,
	type HistoryEntry,
	WAYS,
} from "@/domain/device/history";
import { KINDS } from "@/domain/device/kinds";
import { normaliseIp } from "@/domain/device/network";
import type { OwnField } from "@/domain/device/ownFields";
import type { OwnKey } from "@/domain/device/ownValues";
import type { Photo } from "@/domain/device/photo";
import { STATUSES } from "@/domain/device/statuses";
import { MAX_PRICE } from "@/domain/money/money";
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
	shardOfDevice,
	type TableSpec,
	text,
} from "@/services/storage/tableSpec";

const STORED_AS: Record<Field["input"], z.ZodType> = {
	words: text,
	code: text,
	paragraph: text,
	qrId: z.string().min(1),
	kind,
	status: z.enum(STATUSES),
	ip: blank(z.string().refine((ip) => normaliseIp(ip) !== undefined)),
	mac: blank(z.mac()),
	day: blank(day),
	amount: blank(count.max(MAX_PRICE)),
	years: blank(life),
};

const ownKey = z.string().regex(/^own-[0-9a-f]{4}$/) as z.ZodType<OwnKey>;

export const ownFields: TableSpec<OwnField> = {
	schema: z.object({
		id: ownKey,
		name: z.string().min(1),
		place: count,
		isInReports: z.boolean(),
		isRemoved: z.boolean(),
	}),
	addedIn: 3,
};

export const devices: TableSpec<Device> = {
	schema: z.object({
		id,
		...mapValues(FIELDS, ({ input }) => STORED_AS[input]),
		name: z.string().min(1),
		createdAt: moment,
		updatedAt: moment,
		statusSince: blank(moment),
		revision: count,
		noteRevision: blank(count),
		own: ownValues,
	}) as z.ZodType<Device>,
	packing: asColumns<Device>(
		(cells) => ({
			id: cells[0],
			qrId: cells[1],
			type: cells[2],
			name: cells[3],
			manufacturer: cells[4],
			model: cells[5],
			serial: cells[6],
			os: cells[7],
			ip: cells[8],
			mac: cells[9],
			port: cells[10],
			user: cells[11],
			location: cells[12],
			status: cells[13],
			purchaseDate: cells[14],
			purchasePrice: cells[15],
			usefulLifeYears: cells[16],
			notes: cells[17],
			createdAt: cells[18],
			updatedAt: cells[19],
			discardedOn: cells[20],
			statusSince: cells[21],
			revision: cells[22],
			warrantyEnds: cells[23],
			dueBack: cells[24],
			salePrice: cells[25],
			own: cells[26],
			noteRevision: cells[27],
		}),
		({ type, status }) => KINDS.includes(type) && STATUSES.includes(status),
	),
};

export const photos: TableSpec<Photo> = {
	schema: z.object({
		id,
		deviceId: id,
		filePath: z.string(),
		caption: text,
		takenAt: moment,
	}),
	goesWithDevice: true,
};

const fieldValue = z.union([z.string(), z.number(), z.null()]);

const entryId = z.string().regex(/^[\w-]{1,64}:\d+$/);

export const history: TableSpec<HistoryEntry> = {
	schema: z.object({
		id: entryId,
		at: moment,
		way: z.enum(WAYS),
		changes: z.array(
			z.tuple([z.enum(FIELD_KEYS).or(ownKey), fieldValue, fieldValue]),
		),
		decimals: count,
	}),
	packing: asColumns<HistoryEntry>((cells) => ({
		id: cells[0],
		at: cells[1],
		way: cells[2],
		changes: cells[3],
		decimals: cells[4],
	})),
	partOf: shardOfDevice,
	isAppendOnly: true,
	addedIn: 2,
};

export const datedNotes: TableSpec<DatedNote> = {
	schema: z
		.object({
			id: entryId,
			deviceId: id,
			at: moment,
			day,
			way: z.enum(WAYS),
			text: z.string(),
		})
		.refine((note) => deviceIdOfEntry(note) === note.deviceId),
	packing: asColumns<DatedNote>((cells) => ({
		id: cells[0],
		deviceId: cells[1],
		at: cells[2],
		day: cells[3],
		way: cells[4],
		text: cells[5],
	})),
	partOf: shardOfDevice,
	goesWithDevice: true,
	addedIn: 3,
};
