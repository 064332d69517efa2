import { narrow } from "@/utils/text";

function octetsOf(text: string): number[] | undefined {
	if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(text)) return undefined;
	const octets = text.split(".").map(Number);
	return octets.every((octet) => octet <= 255) ? octets : undefined;
}

const hexOf = (octets: number[]) =>
	octets.map((octet) => octet.toString(16).padStart(2, "0")).join("");

/** An IPv6 address as its 32 hex digits. */
function expandIpv6(text: string): string | undefined {
	const halves = text
		.replace(/[^:]*\.[^:]*$/, (tail) => {
			const octets = octetsOf(tail);
			return octets ? hexOf(octets).replace(/^..../, "$&:") : tail;
		})
		.split("::")
		.map((half) => (half ? half.split(":") : []));
	const [before = [], after, extra] = halves;
	const missing = 8 - before.length - (after?.length ?? 0);
	if (extra || (after ? missing < 1 : missing !== 0)) return undefined;
	const groups = [
		...before,
		...Array<string>(missing).fill("0"),
		...(after ?? []),
	];
	return groups.every((group) => /^[0-9a-f]{1,4}$/.test(group))
		? groups.map((group) => group.padStart(4, "0")).join("")
		: undefined;
}

/** The stored spelling of an IPv4 or IPv6 address, or undefined if the text is neither. */
export function normaliseIp(text: string): string | undefined {
	const address = narrow(text).toLowerCase();
	return octetsOf(address)?.join(".") ?? (expandIpv6(address) && address);
}

/** Orders stored addresses by number, IPv4 first. */
export function ipKey(ip: string): string {
	if (ip.includes(":")) return `6${expandIpv6(ip)}`;
	return `4${String.fromCharCode(...ip.split(".").map(Number))}`;
}

const MAC =
	/^(?:[0-9A-F]{2}(?:[:-]?[0-9A-F]{2}){5}|[0-9A-F]{4}(?:\.[0-9A-F]{4}){2})$/;

/** `AA:BB:CC:DD:EE:FF`, or undefined if the text is no MAC address. */
export function normaliseMac(text: string): string | undefined {
	const address = narrow(text).toUpperCase();
	return MAC.test(address)
		? address.match(/[0-9A-F]{2}/g)?.join(":")
		: undefined;
}
