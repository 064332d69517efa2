import { useLedger } from "@/hooks/useLedger";

/** The ledger's fields, built-in and own. It redraws when one is added, renamed or removed. */
export const useFields = () => useLedger(({ fields }) => fields());
