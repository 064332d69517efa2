// Stands in for expo-image-manipulator. A picture is a file that holds its upright size, such as "4000x3000".
const { File, Paths } = require("expo-file-system");

const unreleased = new Set();
let saved = 0;

function sharedObject(members) {
	const object = { ...members, release: () => unreleased.delete(object) };
	unreleased.add(object);
	return object;
}

function cachedPicture(content, folder = Paths.cache) {
	const file = new File(folder, `picture-${++saved}.jpg`);
	file.write(content);
	return file;
}

function manipulate(source) {
	let size = source.width
		? [source.width, source.height]
		: /^(\d+)x(\d+)/.exec(new File(source).textSync())?.slice(1).map(Number);
	const context = sharedObject({
		crop: () => context,
		// Like the library, it also enlarges.
		resize({ width, height }) {
			const scale = width ? width / size[0] : height / size[1];
			size = size.map((side) => Math.round(side * scale));
			return context;
		},
		async renderAsync() {
			if (!size) throw new Error("Could not load the image");
			const [width, height] = size;
			const saveAsync = async ({ format }) => ({
				uri: cachedPicture(`${width}x${height} ${format}`).uri,
			});
			return sharedObject({ width, height, saveAsync });
		},
	});
	return context;
}

module.exports = {
	ImageManipulator: { manipulate },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
	cachedPicture,
	unreleased,
};
