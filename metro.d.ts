/** Metro: fetches the file of an `import()` without running it. Does nothing in a phone's single bundle. */
declare function __prefetchImport(path: string): void;
