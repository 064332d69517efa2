export const colors = {
	screen: "#020617",
	card: "#0f172a",
	panel: "#1e293b",
	selected: "#334155",
	scrim: "rgba(2, 6, 23, 0.72)",
	primary: "#155dfc",
	danger: "#c10007",
	text: "#ffffff",
	muted: "#a1a1a1",
	onSelected: "#cbd5e1",
	link: "#51a2ff",
	error: "#ff6467",
	good: "#05df72",
	goodFill: "#032e15",
	caution: "#ffb900",
	cautionFill: "#461901",
	inputLine: "#64748b",
	paper: "#ffffff",
	ink: "#000000",
} as const;

export const space = {
	hair: 4,
	small: 8,
	medium: 16,
	large: 24,
	huge: 32,
	gutter: 24,
} as const;

export const RADIUS = 24;
export const TOUCH_SIZE = 48;
/** On a tablet, content stays a readable column. */
export const CONTENT_WIDTH = 720;

export const iconSize = { large: 24, medium: 18, small: 16 } as const;

const fonts = {
	regular: "Inter_400Regular",
	bold: "Inter_700Bold",
} as const;

export const typeScale = {
	figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
	title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 28 },
	subtitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
	strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
	label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
	note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;
