import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { describeFailure } from "@/utils/failure";

type CrashBoundaryProps = {
	onBack: (() => void) | undefined;
	children: ReactNode;
};

/** Shows a way back in place of a screen that failed to draw. */
export class CrashBoundary extends Component<
	CrashBoundaryProps,
	{ problem?: string }
> {
	state: { problem?: string } = {};

	static getDerivedStateFromError(error: unknown) {
		return { problem: describeFailure(error) };
	}

	render() {
		const { problem } = this.state;
		if (problem === undefined) return this.props.children;
		return (
			<Screen title="Problem" onBack={this.props.onBack}>
				<EmptyState
					icon={TriangleAlert}
					title="This screen could not be shown"
					message={`Your saved data is not affected. ${problem}`}
				>
					<Button
						label="Try again"
						onPress={() => this.setState({ problem: undefined })}
					/>
				</EmptyState>
			</Screen>
		);
	}
}
