// pdf-lib's one entry also runs its parser, forms, SVG and colour libraries: ten times the modules that writing
// needs, in one freeze. The package exports no lesser part, so these are named by their files. Its version is pinned.
export { default as StandardFontEmbedder } from "@/node_modules/@cantoo/pdf-lib/cjs/core/embedders/StandardFontEmbedder";
export type { default as PDFDict } from "@/node_modules/@cantoo/pdf-lib/cjs/core/objects/PDFDict";
export { default as PDFHexString } from "@/node_modules/@cantoo/pdf-lib/cjs/core/objects/PDFHexString";
export type { default as PDFRef } from "@/node_modules/@cantoo/pdf-lib/cjs/core/objects/PDFRef";
export { default as PDFContext } from "@/node_modules/@cantoo/pdf-lib/cjs/core/PDFContext";
export { default as PDFWriter } from "@/node_modules/@cantoo/pdf-lib/cjs/core/writers/PDFWriter";
