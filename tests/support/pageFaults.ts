import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

const AXE = readFileSync(require.resolve("axe-core"), "utf8");

/** Serious and critical findings of axe-core on what is showing. */
export async function accessFaults(page: Page): Promise<string[]> {
	if (!(await page.evaluate("'axe' in window"))) await page.evaluate(AXE);
	const { violations }: any = await page.evaluate(
		"axe.run({ resultTypes: ['violations'] })",
	);
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.flatMap(({ id, nodes }) =>
			nodes.map(
				({ html, failureSummary }) =>
					`${id}: ${html.slice(0, 240)} ${failureSummary}`,
			),
		);
}

/** What a phone's largest text setting does: every size of type doubles, and nothing else. */
export const DOUBLE_TEXT = `{
	window.doubled ??= new WeakSet();
	for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
		if (doubled.has(rule)) continue;
		doubled.add(rule);
		for (const property of ["fontSize", "lineHeight"]) {
			if (rule.style?.[property].endsWith("px")) rule.style[property] = parseFloat(rule.style[property]) * 2 + "px";
		}
	}
}`;

// An ellipsis is a choice, and so is what scrolls.
const LAYOUT_FAULTS = `{
	const faults = [];
	const front = [...document.querySelectorAll('[role="alertdialog"]')].pop() ?? document.body;
	const texts = [];
	// By word, because a space may hang past the end of a line.
	const wordsIn = (element) => [...element.childNodes].flatMap((node) => node.nodeType !== Node.TEXT_NODE ? wordsIn(node) : [...node.data.matchAll(/[^ \\n]+/g)].map((word) => {
		const range = document.createRange();
		range.setStart(node, word.index);
		range.setEnd(node, word.index + word[0].length);
		return range.getBoundingClientRect();
	}));
	for (const element of front.querySelectorAll('[dir="auto"]')) {
		const text = element.textContent.slice(0, 30);
		if (!text || !element.checkVisibility({ opacityProperty: true })) continue;
		const own = getComputedStyle(element);
		const box = element.getBoundingClientRect();
		const inks = own.overflowX === "visible" ? wordsIn(element) : [box];
		let [left, right] = [Math.min(...inks.map((ink) => ink.left)), Math.max(...inks.map((ink) => ink.right))];
		let { top, bottom } = box;
		if (box.width < 12 && text.length > 2) faults.push("squeezed out: " + text);
		if (own.overflowY === "visible" && element.scrollHeight > element.clientHeight + parseFloat(own.fontSize) / 2) faults.push("taller than its box: " + text);
		let [scrollsAcross, scrollsDown] = [false, false];
		for (let parent = element.parentElement; parent; parent = parent.parentElement) {
			const style = getComputedStyle(parent);
			const edge = parent.getBoundingClientRect();
			scrollsAcross ||= style.overflowX === "auto";
			scrollsDown ||= style.overflowY === "auto";
			if (style.overflowY === "auto" && parent.scrollHeight > edge.height + 1 && edge.height < 44) faults.push("no room to scroll: " + text);
			if (style.overflowX === "visible" && !parent.role) continue;
			if (!scrollsAcross && (left < edge.left - 1 || right > edge.right + 1)) faults.push("cut off at the side: " + text);
			if (!scrollsDown && (top < edge.top - 1 || bottom > edge.bottom + 1)) faults.push("cut off below: " + text);
			[left, right, top, bottom] = [Math.max(left, edge.left), Math.min(right, edge.right), Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
			if (left >= right || top >= bottom) break;
		}
		if (left < right && top < bottom) texts.push({ element, text, left, right, top, bottom });
	}
	texts.forEach((a, index) => {
		for (const b of texts.slice(index + 1)) {
			const overlaps = Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
			if (overlaps && !a.element.contains(b.element)) faults.push("overlap: " + a.text + " and " + b.text);
		}
	});
	const message = front.querySelector('[data-testid="message"]');
	for (const control of message ? front.querySelectorAll('button, input, textarea, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="slider"]') : []) {
		if (message.contains(control) || !control.checkVisibility() || control.closest('[aria-hidden="true"]')) continue;
		// What is scrolled out of its body is under nothing.
		const boxes = [message, control];
		for (let parent = control.parentElement; parent; parent = parent.parentElement)
			if (getComputedStyle(parent).overflowY !== "visible") boxes.push(parent);
		const edges = (side) => boxes.map((box) => box.getBoundingClientRect()[side]);
		const shared = (start, end) => Math.min(...edges(end)) - Math.max(...edges(start));
		if (shared("left", "right") > 1 && shared("top", "bottom") > 1) faults.push("under the message: " + (control.ariaLabel ?? control.textContent));
	}
	[...new Set(faults)];
}`;

/** Text that is cut off or lies over other text, and any control that the message covers. */
export const layoutFaults = (page: Page): Promise<string[]> =>
	page.evaluate(LAYOUT_FAULTS);
