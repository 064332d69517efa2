import { Screen } from "@/components/ui/Screen";

export default function InventoryScreen() {
	return <Screen title="Inventory">{null}</Screen>;
}
