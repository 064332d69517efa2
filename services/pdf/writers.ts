// One entry for `import()`: were there two, the browser build would load the library that they share at launch.
export { writeSheets } from "@/services/labels/sheet";
export { writeReport } from "@/services/pdf/writeReport";
