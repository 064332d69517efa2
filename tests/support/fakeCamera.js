const { createElement, useLayoutEffect } = require("react");
const { AppState, Platform, View } = require("react-native");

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

const views = { mounted: 0, isUnbinding: false };

/** Android unbinds every camera when a view goes, after binding one that came in the same commit. That one stays black. */
function CameraView(props) {
	useLayoutEffect(() => {
		if (Platform.OS === "android" && (views.mounted > 0 || views.isUnbinding))
			throw new Error("Two camera views in one commit: the picture is black.");
		views.mounted++;
		return () => {
			views.mounted--;
			views.isUnbinding = true;
			queueMicrotask(() => {
				views.isUnbinding = false;
			});
		};
	}, []);
	return createElement(View, props);
}

module.exports = {
	phoneCamera,
	setAppState,
	CameraView,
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
