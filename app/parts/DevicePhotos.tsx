export function DevicePhotos(_props: { deviceId: string }) {
	return null;
}
