import { Refusal } from "@/utils/failure";

/** A value read from text, or a sentence that says what is wanted. */
export type Parsed<Value> =
	| { value: Value; problem?: undefined }
	| { value?: undefined; problem: string };

export function requireValue<Value>(parsed: Parsed<Value>): Value {
	if (parsed.problem !== undefined) throw new Refusal(parsed.problem);
	return parsed.value;
}
