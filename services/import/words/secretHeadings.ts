import { wordsIn } from "@/services/import/words/words";

const SECRET =
	/pass(?:word|wd|code|phrase|wort)|kennwort|schlussel|contrasena|mot de passe|パスワード|パスコード|暗証|キー(?![ボホ])|\b(?:pass|pwd?|pins?|pincode|puk|psk|(?:product|licen[cs]e|recovery|lizenz)?keys?|secrets?|tokens?|mdp|cles?|claves?)\b|\b(?:unlock|recovery|lock) code/;

/** Whether a column holds passwords, PINs or keys, which a ledger would carry into every export. */
export const isSecretHeading = (heading: string) =>
	SECRET.test(wordsIn(heading.replace(/([a-z])([A-Z])/g, "$1 $2")).join(" "));
