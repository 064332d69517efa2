// What a phone has, and this older desktop build lacks. Nothing that a phone lacks belongs here.
import { TextDecoder } from "expo/src/winter/TextDecoder";

declare const print: (line: string) => void;

class TextEncoder {
	encode(text: string) {
		const bytes = unescape(encodeURIComponent(text));
		return Uint8Array.from(bytes, (byte) => byte.charCodeAt(0));
	}
}

// Its own passes no arguments on.
const soon = setImmediate;

Object.assign(globalThis, {
	console: { log: print, warn: print, error: print },
	performance: { now: Date.now },
	setImmediate: (step, ...values) => soon(() => step(...values)),
	TextDecoder,
	TextEncoder,
});

const LATER_METHODS = {
	at(index: number) {
		return this[index < 0 ? this.length + index : index];
	},
	findLast(test) {
		return [...this].reverse().find(test);
	},
};
for (const [name, value] of Object.entries(LATER_METHODS))
	Object.defineProperty(Array.prototype, name, { value, writable: true });

// Babel spells out a Unicode property in a literal pattern, but not in one that is built at run time.
const PROPERTIES = { Sc: /\p{Sc}/u, L: /\p{L}/u, N: /\p{N}/u };
const spelledOut = (pattern) =>
	typeof pattern === "string"
		? pattern.replace(
				/\\p\{(\w+)\}/g,
				(whole, name) => PROPERTIES[name]?.source ?? whole,
			)
		: pattern;
globalThis.RegExp = new Proxy(RegExp, {
	construct: (Native, [pattern, flags]) =>
		new Native(spelledOut(pattern), flags),
});
