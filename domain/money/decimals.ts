import { MAX_PRICE } from "@/domain/money/money";

/** The same amount in minor units that have `shift` more decimals. It may not be storable. */
export const shifted = (amount: number, shift: number) =>
	shift >= 0 ? amount * 10 ** shift : amount / 10 ** -shift;

export const isStorable = (amount: number) =>
	Number.isInteger(amount) && amount <= MAX_PRICE;
