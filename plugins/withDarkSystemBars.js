const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

const NIGHT_MODE =
	"    androidx.appcompat.app.AppCompatDelegate.setDefaultNightMode(androidx.appcompat.app.AppCompatDelegate.MODE_NIGHT_YES)";

/** React Native colours Android's button bar by the night mode, so the app, which is always dark, fixes that. */
module.exports = function withDarkSystemBars(config) {
	return withMainApplication(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: NIGHT_MODE,
			anchor: /super\.onCreate\(\)/,
			offset: 1,
			tag: "dark-system-bars",
			comment: "    //",
		}).contents;
		return mod;
	});
};
