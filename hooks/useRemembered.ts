import attempt from "lodash/attempt";
import { useCallback, useState } from "react";
import type { ZodCatch, ZodType } from "zod";
import { preferences } from "@/services/platform/storage";

/** State that outlives its screen. The schema's `catch` gives the first value, and replaces a damaged one. */
export function useRemembered<Value>(
	key: string,
	schema: ZodCatch<ZodType<Value>>,
): [Value, (value: Value) => void] {
	const [value, setValue] = useState(() =>
		schema.parse(attempt(JSON.parse, preferences.getString(key))),
	);
	const remember = useCallback(
		(next: Value) => {
			setValue(next);
			// With storage full, the choice still holds for this visit.
			attempt(() => preferences.set(key, JSON.stringify(next)));
		},
		[key],
	);
	return [value, remember];
}
