// One entry for `import()`: were there two, the browser build would load the library that they share at launch.
export { writeLabelPages } from "@/services/labels/labelPages";
export { writeReports } from "@/services/pdf/writeReport";
