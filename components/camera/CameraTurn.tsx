import { type ReactNode, useEffect, useId } from "react";
import { create } from "zustand";
import { afterPaint } from "@/utils/afterPaint";

const useTurn = create<{ holder?: string }>(() => ({}));

let waiting: string[] = [];
let isChangingHands = false;

function handOn(): void {
	const { holder } = useTurn.getState();
	const next = waiting[waiting.length - 1];
	if (isChangingHands || holder === next) return;
	useTurn.setState({ holder: holder === undefined ? next : undefined });
	if (holder === undefined) return;
	isChangingHands = true;
	afterPaint(() => {
		isChangingHands = false;
		handOn();
	});
}

/**
 * Mounts the newest camera view alone, and a paint after the last has gone. Android unbinds every camera when
 * a view goes, so one that came in the same commit would stay black.
 */
export function CameraTurn({ children }: { children: ReactNode }) {
	const id = useId();
	useEffect(() => {
		waiting.push(id);
		handOn();
		return () => {
			waiting = waiting.filter((other) => other !== id);
			handOn();
		};
	}, [id]);
	return useTurn(({ holder }) => holder === id) ? children : null;
}
