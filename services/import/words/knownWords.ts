import type { Kind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";
import { listed, wordsIn } from "@/services/import/words/words";

const KIND_WORDS: Record<Kind, string> = {
	PC: `pc, computer, laptop, notebook, desktop, workstation, server, thin client, all in one, macbook, imac, chromebook,
		ultrabook, パソコン, ノート, ノートPC, ノートパソコン, デスクトップ, デスクトップPC, デスクトップパソコン, サーバー, サーバ,
		Rechner, Ordinateur, Ordinateur portable, PC portable, Poste de travail, Serveur, Ordenador, Computadora, Portátil,
		Sobremesa, Servidor`,
	Display: `display, monitor, screen, tv, television, projector, ディスプレイ, モニター, モニタ, プロジェクター, Bildschirm,
		Monitore, Beamer, Écran, Moniteur, Pantalla, Monitores, Proyector`,
	Printer: `printer, mfp, copier, multifunction, plotter, プリンター, プリンタ, 複合機, Drucker, Kopierer, Imprimante, Impresora`,
	Network: `network, networking, network equipment, network device, switch, router, firewall, access point, ap, wap, modem,
		gateway, ネットワーク, ネットワーク機器, スイッチ, ルーター, ルータ, ハブ, アクセスポイント, Netzwerk, Netzwerkgerät, Réseau,
		Commutateur, Routeur, Pare-feu, Red, Enrutador`,
	Peripheral: `peripheral, accessory, accessories, keyboard, mouse, mice, dock, docking station, headset, headphone, webcam,
		scanner, speaker, charger, 周辺機器, キーボード, マウス, スキャナー, スキャナ, Peripherie, Zubehör, Tastatur, Maus,
		Périphérique, Clavier, Souris, Periférico, Teclado, Ratón`,
	Other: `other, misc, miscellaneous, その他, Sonstiges, Sonstige, Autre, Otro`,
};

// Words such as "lost", "inactive" and "archived" are left for the user to decide.
const STATUS_WORDS: Record<Status, string> = {
	InOperation: `in operation, in use, active, operational, operating, in service, deployed, assigned, checked out, working,
		production, in production, available, ready, ready to deploy, deployable, in stock, spare, ok, in storage,
		on loan, 貸出中, 保管中, Reserve, Lager, Auf Lager, Ersatz, En stock, Disponible, De rechange, En almacén, Repuesto,
		使用中, 稼働中, 稼働, 利用中, 運用中, 予備, 在庫, In Betrieb, Aktiv, Im Einsatz, Einsatzbereit, In Benutzung,
		En service, Actif, Opérationnel, En uso, En servicio, Activo, Operativo`,
	UnderMaintenance: `under maintenance, maintenance, in maintenance, repair, in repair, under repair, out for repair,
		being repaired, needs repair, repairing, broken, faulty, defective, out of order, rma,
		修理中, 修理, 保守中, メンテナンス中, 点検中, 故障, 故障中, Wartung, In Wartung, Reparatur, In Reparatur, Defekt,
		En maintenance, En réparation, En panne, Mantenimiento, En mantenimiento, En reparación, Averiado`,
	Discarded: `discarded, retired, disposed, disposed of, decommissioned, scrapped, recycled, sold, written off,
		売却済, Verkauft, Vendu, Vendido,
		廃棄, 廃棄済, 廃棄済み, 除却, 処分済, 処分済み, Ausgemustert, Ausgesondert, Entsorgt, Verschrottet, Réformé,
		Mis au rebut, Retiré, Retirado, Desechado, Baja, De baja, Dado de baja`,
};

/** Spellings of one word share a key. A word of signs alone, such as `?`, is its own. */
export const wordKey = (word: string): string => wordsIn(word).join("") || word;

function byWord<Value extends string>(lists: Record<Value, string>) {
	const values = new Map<string, Value>();
	for (const value of Object.keys(lists) as Value[]) {
		for (const word of listed(lists[value])) values.set(wordKey(word), value);
	}
	return values;
}

const KINDS_BY_WORD = byWord(KIND_WORDS);
const STATUSES_BY_WORD = byWord(STATUS_WORDS);

const kindOfKey = (key: string) =>
	KINDS_BY_WORD.get(key) ??
	KINDS_BY_WORD.get(key.replace(/s$/, "")) ??
	KINDS_BY_WORD.get(key.replace(/es$/, ""));

/** Whether the whole text is a kind, and no more. */
export const isKindWord = (text: string) =>
	kindOfKey(wordKey(text)) !== undefined;

/** A phrase goes by its last word: a laser printer is a printer, and a laptop bag is unknown. */
export function knownKind(word: string): Kind | undefined {
	return kindOfKey(wordKey(word)) ?? kindOfKey(wordsIn(word).pop() ?? "");
}

export function knownStatus(word: string): Status | undefined {
	return STATUSES_BY_WORD.get(wordKey(word));
}

const keysOf = (words: string) => new Set(listed(words).map(wordKey));

/** Columns about other things are full of these, such as a warranty's or a department's. */
const VAGUE =
	keysOf(`ok, active, available, ready, production, working, assigned, aktiv, actif, activo, baja,
	network, networking, other, misc, red, ap, その他, Sonstiges, Autre, Otro, Netzwerk, Réseau`);

export const isTelling = (word: string) => !VAGUE.has(wordKey(word));

const PLAIN_KINDS =
	keysOf(`pc, pcs, computer, computers, パソコン, Rechner, Ordinateur, Ordenador, Computadora, display, displays, screen,
	ディスプレイ, Bildschirm, Écran, Pantalla, printer, printers, プリンター, プリンタ, Drucker, Imprimante, Impresora, network,
	networking, network equipment, network device, ネットワーク, ネットワーク機器, Netzwerk, Netzwerkgerät, Réseau, Red, peripheral,
	peripherals, 周辺機器, Peripherie, Périphérique, Periférico, ${KIND_WORDS.Other}`);

/** A laptop is a PC, but the user will want to find the laptops. */
export const saysMoreThanItsKind = (word: string) =>
	!PLAIN_KINDS.has(wordKey(word));

const SAYS_MORE =
	keysOf(`available, ready, ready to deploy, deployable, in stock, spare, in storage, on loan, 予備, 在庫, 貸出中,
	保管中, Einsatzbereit, Reserve, Lager, Auf Lager, Ersatz, En stock, Disponible, De rechange, En almacén, Repuesto,
	needs repair, broken, faulty, defective, out of order, rma, 故障, 故障中, Defekt, En panne, Averiado,
	recycled, sold, written off, 売却済, Verkauft, Vendu, Vendido`);

/** A spare is In Operation, but the user will want to know that it is a spare. */
export const saysMoreThanItsStatus = (word: string) =>
	!knownStatus(word) || SAYS_MORE.has(wordKey(word));
