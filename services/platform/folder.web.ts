/** A browser saves to its own downloads folder. */
export const pickFolder = async () => "downloads";

export const isStillOpen = () => true;
