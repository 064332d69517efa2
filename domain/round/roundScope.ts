import type { Device } from "@/domain/device/device";
import type { Kind } from "@/domain/device/kinds";
import { NO_LOCATION } from "@/domain/round/rooms";
import { valueKey } from "@/utils/searchKey";
import { countOf, dotted, groupDigits } from "@/utils/text";

/** An empty list leaves that side open. A null location stands for the devices that have none. */
export type AreaScope = { locations: (string | null)[]; kinds: Kind[] };

type ChosenScope = {
	/** Emptied at the finish, when the results name the devices. */
	deviceIds: string[];
	chosen: number;
	/** The name of the round that did not find them. */
	followUpOf: string | null;
};

/** What a round set out to count. */
export type Scope = AreaScope | ChosenScope;

export function areaScope(area: AreaScope): Scope | null {
	return area.locations.length + area.kinds.length > 0 ? area : null;
}

export function chosenScope(
	deviceIds: string[],
	followUpOf: string | null = null,
): Scope {
	return { deviceIds, chosen: deviceIds.length, followUpOf };
}

export const isFollowUp = (scope: Scope | null) =>
	scope !== null && "deviceIds" in scope && scope.followUpOf !== null;

export function finishedScope(scope: Scope | null): Scope | null {
	return scope && "deviceIds" in scope ? { ...scope, deviceIds: [] } : scope;
}

type Test = (device: Device) => boolean;

function testFor(scope: Scope): Test {
	if ("deviceIds" in scope) {
		const ids = new Set(scope.deviceIds);
		return ({ id }) => ids.has(id);
	}
	const { kinds } = scope;
	const places = new Set(scope.locations.map(valueKey));
	return ({ type, location }) =>
		(kinds.length === 0 || kinds.includes(type)) &&
		(places.size === 0 || places.has(valueKey(location)));
}

const tests = new WeakMap<Scope, Test>();

export function fitsScope(scope: Scope | null, device: Device): boolean {
	if (!scope) return true;
	let test = tests.get(scope);
	if (!test) {
		test = testFor(scope);
		tests.set(scope, test);
	}
	return test(device);
}

/** The names, or the first `limit` of them and how many more there are. */
export function namesInBrief(names: readonly string[], limit: number): string {
	return names.length > limit
		? `${names.slice(0, limit).join(", ")} and ${groupDigits(names.length - limit)} more`
		: names.join(", ");
}

export const NAMED_ON_SCREEN = 3;

/** The scope in words. A screen gives a `limit` to the locations named; an export names them all. */
export function describeScope(scope: Scope | null, limit = Infinity): string {
	if (!scope) return "All devices";
	if ("deviceIds" in scope)
		return scope.followUpOf === null
			? countOf(scope.chosen, "chosen device")
			: `${countOf(scope.chosen, "device")} not found in ${scope.followUpOf}`;
	const places = scope.locations.map((location) => location ?? NO_LOCATION);
	return dotted(namesInBrief(places, limit), scope.kinds.join(", "));
}
