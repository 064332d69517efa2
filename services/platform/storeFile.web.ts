/** A browser's store has no file. */
export const storeFileBytes = () => 0;
