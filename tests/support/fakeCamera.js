const { AppState, View } = require("react-native");

const permissionOf = (status) => ({
	status,
	granted: status === "granted",
	canAskAgain: status !== "denied",
	expires: "never",
});

/** The phone's side of the camera. Tests import it from this file, and call `reset` when they change it. */
const phoneCamera = {
	/** "granted", "denied", or "undetermined" until the user has been asked. */
	permission: "granted",
	/** What the user says when asked. A promise leaves the question open until it resolves. */
	answer: "granted",
	reset: () =>
		Object.assign(phoneCamera, { permission: "granted", answer: "granted" }),
};

/** Sends the app to "background", "inactive" or "active". Call it inside `act`. */
function setAppState(state) {
	const { calls, results } = AppState.addEventListener.mock;
	calls.forEach(([event, listener], index) => {
		const isRemoved = results[index].value.remove.mock.calls.length > 0;
		if (event === "change" && !isRemoved) listener(state);
	});
}

module.exports = {
	phoneCamera,
	setAppState,
	CameraView: View,
	Camera: {
		getCameraPermissionsAsync: async () => permissionOf(phoneCamera.permission),
		// Like a phone, it asks only while no answer is on record.
		requestCameraPermissionsAsync: jest.fn(async () => {
			if (phoneCamera.permission === "undetermined")
				phoneCamera.permission = await phoneCamera.answer;
			return permissionOf(phoneCamera.permission);
		}),
	},
	scanFromURLAsync: jest.fn(),
};
