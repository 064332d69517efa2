import { useLedgerInFront } from "@/hooks/useLedger";

export const useDevicesInFront = () =>
	useLedgerInFront(({ store }) => store.list("devices"));
