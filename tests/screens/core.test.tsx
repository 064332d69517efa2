import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ledger } from "@/config/ledger";
import { add } from "@/tests/support/ledgers";
import { openApp, pressBack, scan, tap, type } from "@/tests/support/phoneApp";

const withTwo = (target) => {
	add(target, "Sales-01");
	add(target, "Sales-02");
};

test("adding a device opens its Detail, where one tap sets the status", async () => {
	await openApp();
	await tap("Add");
	await type("Name", "Switch-01");
	await tap("Network", "radio");
	expect(screen.getByLabelText("Useful life")).toHaveDisplayValue("10");
	await type("Useful life", "7");
	await tap("Printer", "radio");
	await tap("Save");
	expect(await screen.findByText("EQ-000001")).toBeOnTheScreen();
	await tap("Under Maintenance", "radio");
	expect(ledger.index.byQrId("EQ-000001")).toMatchObject({
		type: "Printer",
		usefulLifeYears: 7,
		status: "UnderMaintenance",
	});
});

test("a duplicate QR ID blocks saving, and names its holder", async () => {
	await openApp(withTwo);
	await tap("Add");
	await type("Name", "Copy");
	await tap(/^More fields/);
	await type("QR ID", "eq-000002");
	await tap("Save");
	expect(
		screen.getByText("Sales-02 already has this QR ID."),
	).toBeOnTheScreen();
	expect(ledger.store.count("devices")).toBe(2);
});

test("five events of one label open it once, and the scanner works after going back", async () => {
	await openApp(withTwo);
	await tap("Scan");
	await scan(...Array(5).fill("EQ-000001"));
	expect(
		await screen.findByRole("heading", { name: "Sales-01" }),
	).toBeOnTheScreen();
	await tap("Back");
	await scan("EQ-000001");
	expect(
		screen.getByRole("heading", { name: "Scan a label" }),
	).toBeOnTheScreen();
	await scan("EQ-000002");
	expect(
		await screen.findByRole("heading", { name: "Sales-02" }),
	).toBeOnTheScreen();
});

test("leaving a changed form asks first", async () => {
	await openApp();
	await tap("Add");
	await type("Name", "Unsaved");
	await tap("Back");
	await tap("Keep editing");
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Unsaved");
	await tap("Back");
	await tap("Discard");
	expect(await screen.findByText("No equipment yet")).toBeOnTheScreen();
});

test("a screen that crashes offers a way on", async () => {
	const logged = jest.spyOn(console, "error").mockImplementation(() => {});
	let isBroken = true;
	function Fragile() {
		if (isBroken) throw new Error("broken");
		return <AppText>Mended</AppText>;
	}
	const Stack = createNativeStackNavigator();
	render(
		<NavigationContainer>
			<Stack.Navigator
				screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
			>
				<Stack.Screen name="Fragile" component={Fragile} />
			</Stack.Navigator>
		</NavigationContainer>,
	);
	expect(
		await screen.findByText("This screen could not be shown"),
	).toBeOnTheScreen();
	isBroken = false;
	await tap("Try again");
	expect(screen.getByText("Mended")).toBeOnTheScreen();
	logged.mockRestore();
});

if (Platform.OS === "android") {
	test("the hardware back button closes a panel, asks about changes, and goes back", async () => {
		await openApp(withTwo);
		await tap("Add");
		await type("Name", "Unsaved");
		await pressBack();
		expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
		await pressBack();
		expect(screen.queryByText("Discard your changes?")).toBeNull();
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Unsaved");
		await type("Name", "");
		await pressBack();
		expect(
			screen.getByRole("heading", { name: "Equipment" }),
		).toBeOnTheScreen();
	});
}
