import { region } from "@/utils/region";
import { narrow } from "@/utils/text";

const ISO_CODES = new Set(
	`AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
	CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK
	HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL
	MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON
	RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX
	USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);

/** Each line: some signs in capitals, then the currencies that they may stand for, the likeliest first. */
const SIGN_LINES = `$ = USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP JMD TTD BBD BSD BMD BZD BND FJD NAD XCD
US$ $US = USD
CA$ C$ $CA = CAD
A$ AU$ = AUD
NZ$ = NZD
S$ SG$ = SGD
HK$ = HKD
NT$ = TWD
MX$ = MXN
R$ = BRL
€ EURO EUROS = EUR
£ = GBP EGP
¥ = JPY CNY
円 JP¥ YEN = JPY
元 = CNY TWD
CN¥ RMB = CNY
₩ 원 = KRW
₹ = INR
RS = INR PKR LKR NPR MUR
KR = SEK NOK DKK ISK
FR SFR = CHF
RP = IDR
RM = MYR
ZŁ = PLN
KČ = CZK
FT = HUF
LEI = RON
₽ = RUB
₺ TL = TRY
₴ = UAH
₪ = ILS
฿ = THB
₫ = VND
₱ = PHP
₦ = NGN`;

const CODES_BY_SIGN = new Map(
	SIGN_LINES.split("\n").flatMap((line) => {
		const [signs = "", codes = ""] = line.split(" = ");
		return signs.split(" ").map((sign) => [sign, codes.split(" ")] as const);
	}),
);

const keyOf = (sign: string) => narrow(sign).trim().toUpperCase();

function knownCodesOf(sign: string): string[] | undefined {
	const key = keyOf(sign);
	if (ISO_CODES.has(key)) return [key];
	return (
		CODES_BY_SIGN.get(key.replace(/\.$/, "")) ??
		// A cent is a part of a currency: 50¢ is not 50 of anything in the ledger.
		(/^(?!¢)\p{Sc}$/u.test(key) ? [key] : undefined)
	);
}

/** `€`, `USD` and `kr.` are. `k€`, `MIO` and `万` are not: without them the number would mean something else. */
export function isCurrencySign(word: string): boolean {
	return knownCodesOf(word) !== undefined;
}

/** Whether `sign` can mean the currency that is written `symbol`. A symbol that several share is the region's own. */
export function meansCurrency(sign: string, symbol: string): boolean {
	if (keyOf(sign) === keyOf(symbol)) return true;
	const codes = knownCodesOf(symbol) ?? [];
	const code = codes.find((one) => one === region().currencyCode) ?? codes[0];
	return knownCodesOf(sign)?.some((one) => one === code) ?? false;
}
