/** A value read from text, or a sentence that says what is wanted. */
export type Parsed<Value> =
	| { value: Value; problem?: undefined }
	| { value?: undefined; problem: string };
