module.exports = {
	CameraView: require("react-native").View,
	useCameraPermissions: () => [
		{ granted: true, status: "granted" },
		jest.fn(),
		jest.fn(),
	],
	scanFromURLAsync: jest.fn(),
};
