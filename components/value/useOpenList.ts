import { useNavigation } from "@react-navigation/native";
import type { ScreenProps } from "@/constants/routes";
import type { ValuedList } from "@/domain/value/valuedLists";

/** Gives a line its `onPress`, or none where it has no devices. */
export function useOpenList() {
	const navigation = useNavigation<ScreenProps<"BookValue">["navigation"]>();
	return (line: ValuedList, count: number) =>
		count > 0 && (() => navigation.navigate("ValuedDevices", line));
}
