export { BUILT_CATALOG_DIRECTORY, listCatalogIds, readCatalogEntry } from './builtCatalog.js';
export { createIncipit } from './createIncipit.js';
