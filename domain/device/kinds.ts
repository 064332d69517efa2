/** In the order that they sort. */
export const KINDS = [
	"PC",
	"Display",
	"Printer",
	"Network",
	"Peripheral",
	"Other",
] as const;

export type Kind = (typeof KINDS)[number];

export function perKind<Value>(
	valueFor: (kind: Kind) => Value,
): Record<Kind, Value> {
	return Object.fromEntries(
		KINDS.map((kind) => [kind, valueFor(kind)]),
	) as Record<Kind, Value>;
}
