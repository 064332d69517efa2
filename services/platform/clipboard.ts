import { setStringAsync } from "expo-clipboard";
import { Refusal } from "@/utils/failure";

export async function copyText(text: string): Promise<void> {
	if (!(await setStringAsync(text)))
		throw new Refusal("This could not be copied. Select the text instead.");
}
