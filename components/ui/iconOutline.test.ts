import Check from "lucide-react-native/icons/check";
import Monitor from "lucide-react-native/icons/monitor";
import Search from "lucide-react-native/icons/search";
import { outlineOf } from "@/components/ui/iconOutline";

test.each([
	["a path", Check, "M0 0M20 6 9 17l-5-5"],
	[
		"a relative path and a circle",
		Search,
		"M0 0m21 21-4.34-4.34M3 11a8 8 0 1 0 16 0a8 8 0 1 0 -16 0",
	],
	[
		"a rounded box and lines",
		Monitor,
		"M4 3h16a2 2 0 0 1 2 2v10a2 2 0 0 1 -2 2h-16a2 2 0 0 1 -2 -2v-10a2 2 0 0 1 2 -2zM8 21L16 21M12 17L12 21",
	],
])("an icon of %s becomes one path", (_shapes, icon, outline) => {
	expect(outlineOf(icon)).toBe(outline);
});
