const LONE_SURROGATE = /\p{Cs}/gu;

/** Half of a surrogate pair has no UTF-8, and encoders throw on it. It becomes the replacement character. */
export const wellFormed = (text: string) =>
	text.replace(LONE_SURROGATE, "\ufffd");
