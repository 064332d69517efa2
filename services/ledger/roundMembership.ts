import { type Device, isActive } from "@/domain/device/device";
import { type Room, roomsOf } from "@/domain/round/rooms";
import type { NoteKind, Round } from "@/domain/round/round";
import { fitsScope } from "@/domain/round/roundScope";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";

export function openRound(ledger: Ledger): Round | undefined {
	return ledger.store.list("rounds").find((round) => round.state === "Open");
}

export function requireOpenRound(ledger: Ledger): Round {
	const round = openRound(ledger);
	if (!round) throw new Refusal("No round is open.");
	return round;
}

/** `subject` is a device's ID, or the comparison key of an unknown code. */
export const noteId = (kind: NoteKind, subject: string): string =>
	`${kind}:${subject}`;

export const noteOn = ({ store }: Ledger, kind: NoteKind, subject: string) =>
	store.get("roundNotes", noteId(kind, subject));

/** Whether the open round counts the device. A loop passes `round`, so as to look it up once. */
export function isInRound(
	ledger: Ledger,
	device: Device | undefined,
	round = openRound(ledger),
): boolean {
	if (!round || !device || !isActive(device)) return false;
	return (
		fitsScope(round.scope, device) ||
		noteOn(ledger, "Member", device.id) !== undefined
	);
}

/** Whether the device is checked. Undefined where no open round counts it. */
export function tickOf(
	ledger: Ledger,
	device: Device | undefined,
): boolean | undefined {
	return device && isInRound(ledger, device)
		? ledger.store.get("checks", device.id) !== undefined
		: undefined;
}

type Members = { round: Round; devices: Device[]; rooms?: Room<Device>[] };

// Keyed by the store's array of devices. No one joins or leaves a round without a device being written.
const cache = new WeakMap<readonly Device[], Members>();

function membersOf(ledger: Ledger, round: Round): Members {
	const all = ledger.store.list("devices");
	let members = cache.get(all);
	if (members?.round !== round) {
		const devices = all.filter((device) => isInRound(ledger, device, round));
		members = { round, devices };
		cache.set(all, members);
	}
	return members;
}

/** How many devices the open round counts. A check does not count them again. */
export function memberCount(ledger: Ledger, round: Round): number {
	return round.scope
		? membersOf(ledger, round).devices.length
		: ledger.index.activeCount();
}

/** The open round's devices by room, in no order within one. */
export function memberRooms(ledger: Ledger, round: Round): Room<Device>[] {
	const members = membersOf(ledger, round);
	members.rooms ??= roomsOf(members.devices);
	return members.rooms;
}
