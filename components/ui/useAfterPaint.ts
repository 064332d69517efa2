import { useEffect, useState } from "react";
import { afterPaint } from "@/utils/afterPaint";

/** `value`, one painted frame late, and undefined at first. For what is out of sight, so that it delays nothing in sight. */
export function useAfterPaint<Value>(value: Value): Value | undefined {
	const [late, setLate] = useState<Value>();
	useEffect(() => afterPaint(() => setLate(value)), [value]);
	return late;
}
