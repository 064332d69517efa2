import { FIELD_KEYS } from "@/domain/device/fields";
import { withField } from "@/services/import/choices";
import { matchHeading } from "@/services/import/words/headings";
import {
	importFile,
	lines,
	openFile,
	ownOf,
} from "@/tests/support/spreadsheets";

describe("several columns for one field", () => {
	test.each([
		[
			["Name,Building,Room", "A,North,101", "B,South,101", "C,-,Hall"],
			["North 101", "South 101", "Hall"],
		],
		[
			["Name,Room,Floor,Site", "A,Kitchen,1F,Leeds", "B,Kitchen,2F,Leeds"],
			["1F Kitchen", "2F Kitchen"],
		],
		[
			["Name,Building,Floor,Room", "A,North,1,101", "B,South,2,101"],
			["North 101", "South 101"],
		],
		[
			[
				"Name,Building,Room",
				"A,North,101",
				"B,South,102",
				"C,NORTH,101",
				"D,,101",
			],
			["101", "102", "101", "101"],
		],
	])(
		"a room is joined only with what tells it from another: %j",
		async (rows, locations) => {
			const { added, questions } = await importFile(lines(...rows));
			expect(added.map(({ location }) => location)).toEqual(locations);
			expect(questions).toEqual([]);
		},
	);

	test.each([
		["Item Name,First Name,Last Name", "Front,Kim,Lee", "Kim Lee"],
		["Item Name,Surname,Given name", "Front,Lee,Kim", "Kim Lee"],
		["Item Name,First Name,Last Name", "Front,,Lee", "Lee"],
		["Gerät,Name,Vorname", "Front,Lee,Kim", "Kim Lee"],
		["Désignation,Nom,Prénom", "Front,Lee,Kim", "Kim Lee"],
		["PC名,姓,名", "Front,山田,花子", "山田 花子"],
	])("%s is one user", async (headings, row, user) => {
		const { added, ledger } = await importFile(lines(headings, row));
		expect(added).toMatchObject([{ name: "Front", user }]);
		expect(ownOf(ledger, added[0])).toEqual({});
	});

	test("the user can join any columns", async () => {
		const { added } = await importFile("Name,Make,Model\nA,Dell,P24", {
			choose: ({ choices }) => withField(choices, "name", [1, 2]),
		});
		expect(added).toMatchObject([{ name: "Dell P24", model: "P24" }]);
	});
});

/** Each heading with the field that it fills, if any. */
test.each([
	[
		"Snipe-IT",
		"ID, Asset Tag=qrId, Type, Category=type, Checked Out=user, Purchased=purchaseDate, Cost=purchasePrice",
	],
	[
		"Intune",
		"Device ID, Device name=name, OS version, OS=os, Serial number=serial, Wi-Fi MAC, EthernetMAC=mac, Primary user UPN, Primary user display name=user",
	],
	[
		"Intune, without display names",
		"Device name=name, Wi-Fi MAC=mac, Primary user UPN=user",
	],
	[
		"Google",
		"deviceId, serialNumber=serial, annotatedAssetId=qrId, annotatedUser=user, annotatedLocation=location, macAddress=mac",
	],
	[
		"Homebox",
		"HB.name=name, HB.asset_id=qrId, HB.location=location, HB.purchase_price=purchasePrice",
	],
	["Shelf", "title=name, type, category=type, custodian=user"],
])("the headings of %s", async (_product, list) => {
	const pairs = list.split(", ").map((pair) => pair.split("="));
	const row = pairs.map(([heading]) =>
		/^(?:device ?)?id$/i.test(heading)
			? "3f2b8c1e-9a4d-4c6f-8e21-7b5a0d9c4e13"
			: "2024",
	);
	const { choices } = await openFile(
		lines(pairs.map(([heading]) => heading).join(), row.join()),
	);
	expect(
		pairs.map((_pair, index) =>
			FIELD_KEYS.find((key) => choices.mapping[key] === index),
		),
	).toEqual(pairs.map(([, field]) => field));
});

test.each(
	Object.entries({
		qrId: "管理番号, 資産番号, Inventarnummer, N° d'inventaire, Nº de inventario",
		name: "PC名, コンピューター名, 端末名, 名称, Bezeichnung, Gerätename, Nom, Désignation, Nombre",
		type: "種別, 種類, カテゴリー, Kategorie, Typ, Catégorie, Tipo, Categoría",
		manufacturer: "メーカー, Hersteller, Fabricant, Marque, Fabricante, Marca",
		model: "型番, 機種名, Modell, Modèle, Modelo",
		serial:
			"シリアル番号, 製造番号, Seriennummer, Numéro de série, Número de serie",
		ip: "IPアドレス, IP-Adresse, Adresse IP, Dirección IP",
		mac: "MACアドレス, MAC-Adresse, Adresse MAC, Dirección MAC",
		user: "使用者, 利用者, Benutzer, Utilisateur, Usuario",
		location: "設置場所, Standort, Lieu, Emplacement, Ubicación",
		status: "状態, ステータス, Zustand, Statut, État, Estado",
		purchaseDate: "購入日, 取得日, Kaufdatum, Date d'achat, Fecha de compra",
		purchasePrice:
			"購入価格, 取得価額, Einkaufspreis, Prix d'achat, Precio de compra",
		usefulLifeYears: "耐用年数, Nutzungsdauer, Vida útil",
		notes: "備考, メモ, Bemerkungen, Commentaires, Notas",
	}),
)("%s in other languages", (field, list) => {
	for (const heading of list.split(", "))
		expect([heading, matchHeading(heading)?.field]).toEqual([heading, field]);
});
