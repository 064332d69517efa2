import { readdirSync, readFileSync } from "node:fs";

// Biome finds circles between files. These are circles between features' folders.
const PARENTS = ["components", "services", "services/import", "domain"];

/** By each folder under `parent`, the others that it imports. A file that lies loose there stands for itself. */
function importsUnder(parent: string): Map<string, Set<string>> {
	const nameOf = (path: string) => path.split("/")[0].replace(/\.tsx?$/, "");
	const graph = new Map<string, Set<string>>();
	for (const path of readdirSync(parent, { recursive: true }) as string[]) {
		if (!/\.tsx?$/.test(path) || path.includes(".test.")) continue;
		const imported = graph.get(nameOf(path)) ?? new Set();
		graph.set(nameOf(path), imported);
		const source = readFileSync(`${parent}/${path}`, "utf8");
		for (const [, target] of source.matchAll(
			new RegExp(`"@/${parent}/([^"]+)"`, "g"),
		))
			if (nameOf(target) !== nameOf(path)) imported.add(nameOf(target));
	}
	return graph;
}

function circleIn(graph: Map<string, Set<string>>, path: string[] = []) {
	for (const next of path.length
		? (graph.get(path.at(-1)) ?? [])
		: graph.keys()) {
		const circle = path.includes(next)
			? [...path.slice(path.indexOf(next)), next].join(" → ")
			: circleIn(graph, [...path, next]);
		if (circle) return circle;
	}
	return undefined;
}

test.each(PARENTS)("no folders under %s import each other", (parent) => {
	const graph = importsUnder(parent);
	expect(graph.size).toBeGreaterThan(3);
	expect(circleIn(graph)).toBeUndefined();
});

test("a circle through a third folder is found", () => {
	const graph = new Map(
		["ab", "bc", "ca"].map(([from, to]) => [from, new Set([to])]),
	);
	expect(circleIn(graph)).toBe("a → b → c → a");
});
