import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextField } from "@/components/ui/TextField";

test("a keystroke stays while its new value is on the way, and a later value replaces it", () => {
	render(<TextField label="Reason" value="a" />);
	fireEvent.changeText(screen.getByLabelText("Reason"), "ab");
	expect(screen.getByLabelText("Reason")).toHaveDisplayValue("ab");
	screen.rerender(<TextField label="Reason" value="" />);
	expect(screen.getByLabelText("Reason")).toHaveDisplayValue("");
});
