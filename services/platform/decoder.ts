/** A phone's decoder is built in. */
export async function prepareDecoder(): Promise<void> {}
