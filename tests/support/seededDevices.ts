import { BLANK_INPUT, type Device } from "@/domain/device/device";
import type { Kind } from "@/domain/device/kinds";

/** A small seeded generator of numbers in [0, 1). */
export function seededRandom(seed: number) {
	let state = (seed * 2654435761 + 1) % 2147483647;
	const next = () => {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	};
	const below = (limit: number) => Math.floor(next() * limit);
	return {
		next,
		below,
		pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
	};
}

const CATALOGUE: [Kind, string, string, string, number, number][] = [
	["PC", "LT", "Lenovo", "ThinkPad T14", 1390, 4],
	["PC", "LT", "Dell", "Latitude 5440", 1250, 4],
	["PC", "MB", "Apple", "MacBook Air 13", 1299, 4],
	["PC", "WS", "HP", "EliteDesk 800", 980, 4],
	["Display", "MON", "Dell", "U2723QE", 540, 5],
	["Display", "MON", "Eizo", "FlexScan EV2495", 480, 5],
	["Printer", "PRN", "Brother", "HL-L6410DN", 620, 5],
	["Network", "SW", "Cisco", "Catalyst 1300", 890, 10],
	["Peripheral", "DOCK", "Lenovo", "USB-C Dock", 190, 5],
	["Other", "UPS", "APC", "Smart-UPS 1500", 710, 5],
];
const TEAMS = [
	"Sales",
	"Finance",
	"Support",
	"Design",
	"Legal",
	"Ops",
	"営業",
	"Köln",
];
const DESKS = [
	"Front desk",
	"Accounts",
	"Help desk",
	"Payroll",
	"Field team",
	"Studio",
	"Büro",
	"総務",
];

/** A believable ledger: the same one for the same count and seed. */
export function seededDevices(count: number, seed = 1): Device[] {
	const { next, below, pick } = seededRandom(seed);
	const hex = (digits: number) =>
		Array.from({ length: digits }, () => below(16).toString(16)).join("");
	const two = (value: number) => String(value).padStart(2, "0");
	const day = () =>
		`${2019 + below(8)}-${two(1 + below(12))}-${two(1 + below(28))}`;
	return Array.from({ length: count }, (_, index) => {
		const [type, code, manufacturer, model, price, life] = pick(CATALOGUE);
		const isNetworked = ["PC", "Printer", "Network"].includes(type);
		const status =
			next() < 0.88
				? "InOperation"
				: next() < 0.5
					? "UnderMaintenance"
					: "Discarded";
		const purchaseDate = day();
		const updatedAt = `2026-${two(1 + below(12))}-${two(1 + below(28))}T${two(below(24))}:${two(below(60))}:00.000Z`;
		return {
			...BLANK_INPUT,
			id: `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`,
			qrId: `EQ-${String(index + 1).padStart(6, "0")}`,
			type,
			name: `${pick(TEAMS)}-${code}-${1 + below(count)}`,
			manufacturer,
			model,
			serial: hex(10).toUpperCase(),
			os:
				type === "PC"
					? manufacturer === "Apple"
						? "macOS 26"
						: "Windows 11 Pro"
					: null,
			ip: isNetworked ? `10.${below(4)}.${below(64)}.${1 + below(254)}` : null,
			mac: isNetworked
				? Array.from({ length: 6 }, () => hex(2).toUpperCase()).join(":")
				: null,
			port: isNetworked ? `Gi1/0/${1 + below(48)}` : null,
			user:
				next() < 0.8
					? `${pick(DESKS)} ${1 + below(Math.ceil(count / 20))}`
					: null,
			location:
				next() < 0.96
					? `Room ${1 + below(3)}${two(1 + below(Math.ceil(count / 100)))}`
					: null,
			status,
			purchaseDate: next() < 0.96 ? purchaseDate : null,
			purchasePrice: (price + below(60)) * 100 + pick([0, 0, 99]),
			usefulLifeYears: life,
			notes:
				next() < 0.2
					? "Extended warranty; the charger is kept in the drawer."
					: null,
			createdAt: "2026-01-01T09:00:00.000Z",
			updatedAt,
			discardedOn: status === "Discarded" ? updatedAt.slice(0, 10) : null,
			statusSince: null,
			noteRevision: null,
			revision: 0,
		};
	});
}
