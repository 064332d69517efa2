import memoize from "lodash/memoize";
import type { LucideIcon } from "lucide-react-native";

type Shape = [tag: string, attributes: Record<string, string>];

/** Each of lucide's icons is a `forwardRef` that hands its shapes to one shared component. */
type Unwrapped = {
	render(props: object): { props: { icon: { node: Shape[] } } };
};

const oval = (x: number, y: number, rx: number, ry: number) =>
	`M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

function box(
	x: number,
	y: number,
	width: number,
	height: number,
	radius: number,
): string {
	const turn = (dx: number, dy: number) =>
		`a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
	const [across, down] = [width - 2 * radius, height - 2 * radius];
	return `M${x + radius} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

function pathOf([tag, attributes]: Shape): string {
	const at = (name: string) => Number(attributes[name] ?? 0);
	switch (tag) {
		case "circle":
		case "ellipse":
			return oval(at("cx"), at("cy"), at("r") || at("rx"), at("r") || at("ry"));
		case "rect":
			return box(
				at("x"),
				at("y"),
				at("width"),
				at("height"),
				at("rx") || at("ry"),
			);
		case "line":
			return `M${at("x1")} ${at("y1")}L${at("x2")} ${at("y2")}`;
		case "polyline":
			return `M${attributes.points}`;
		case "polygon":
			return `M${attributes.points}z`;
		default:
			// A path may begin with a relative move, which must not start from where the last one ended.
			return `M0 0${attributes.d}`;
	}
}

/** An icon's strokes as one path. Left to lucide, each stroke is a native view of its own. */
export const outlineOf = memoize((icon: LucideIcon): string =>
	(icon as unknown as Unwrapped)
		.render({})
		.props.icon.node.map(pathOf)
		.join(""),
);
