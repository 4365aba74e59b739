import type { PageData } from "../page/page-contract";

/** Returns the data that the renderer embedded in `page`. Throws if it is not a guest page. */
export function getPageData(page: Document = document): PageData {
  return JSON.parse(page.getElementById("page-data")?.textContent ?? "") as PageData;
}
