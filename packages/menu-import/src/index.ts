export { exportCsvMenu } from "./csv/export-csv-menu";
export { MenuImportError } from "./menu-import-error";
export { parseMenu, type MenuSource } from "./parse-menu";
export { listPhotoRenditions } from "./web-url";
