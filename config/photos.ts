export function startPhotoCare(): () => void {
	return () => {};
}
