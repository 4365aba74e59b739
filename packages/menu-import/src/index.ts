// Importing this loads the HTML and PDF parsers. The `error` and `export` entry points do not.
export { MenuImportError } from "./menu-import-error";
export { parseMenu, type MenuSource } from "./parse-menu";
