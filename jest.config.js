const shippedAsSource = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@rn-primitives",
	"@shopify",
];

/** The tests that touch a platform. They run under each phone's preset, and the others once, in plain Node. */
const ON_A_PHONE = [
	"**/*.test.tsx",
	"**/components/**/*.test.ts",
	"**/services/platform/*.test.ts",
	"**/{drainPaced,drawLabel,release,roundReport,store}.test.ts",
];

const common = (platform) => ({
	modulePathIgnorePatterns: [
		"<rootDir>/bench/",
		"<rootDir>/dist/",
		"<rootDir>/tests/hermes/",
	],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/$1",
		"^lucide-react-native/icons/(.*)$":
			"<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
	},
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{
				caller: { name: "metro", bundler: "metro", platform },
				// Jest runs CommonJS, where import() needs to become require().
				plugins: ["@babel/plugin-transform-dynamic-import"],
			},
		],
	},
});

const logic = {
	...common("ios"),
	displayName: "Logic",
	testMatch: ["**/*.test.ts", ...ON_A_PHONE.map((glob) => `!${glob}`)],
};

const phone = (platform) => ({
	...common(platform),
	preset: `jest-expo/${platform}`,
	testMatch: ON_A_PHONE,
	resolver: "react-native-worklets/jest/resolver.js",
	setupFiles: [
		"react-native-gesture-handler/jestSetup.js",
		"@shopify/react-native-skia/jestSetup.js",
		"./tests/support/nativeMocks.js",
	],
	transformIgnorePatterns: [
		`/node_modules/(?!(${shippedAsSource.join("|")}))`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
});

module.exports = {
	projects: [logic, phone("ios"), phone("android")],
	testTimeout: 120_000,
};
