import { expect, test } from "vitest";
import { normalizeSearchText } from "./normalize-search-text";

test.each([
  ["creme brulee", "Crème Brûlée"],
  ["weisswurst", "Weißwurst"],
  ["smorrebrod", "Smørrebrød"],
  ["golabki", "Gołąbki"],
  ["pho dac biet", "Phở Đặc Biệt"],
  ["icli kofte", "İçli Köfte"],
  ["manti", "Mantı"],
  ["chef's", "Chef’s salad"],
  ["μουσακασ", "ΜΟΥΣΑΚΆΣ"],
  ["свекла", "Свёкла"],
  ["鸡丁", "宫保鸡丁"],
  ["らーめん", "味噌ラーメン"],
  ["ｷﾞｮｰｻﾞ", "焼きギョーザ"],
  ["ตมยำ", "ต้มยำกุ้ง"],
  ["حمص", "حُمُّص"],
  ["ارز", "أرز بالدجاج"],
  ["شوربه", "شـوربة"],
  ["كباب", "کباب کوبیده"],
  ["חומוס", "חוּמוּס"],
  ["김치", "김치찌개"],
])("%s matches %s", (query, text) => {
  expect(normalizeSearchText(text)).toContain(normalizeSearchText(query));
});

test.each([
  ["パン", "ハンバーグ"],
  ["หมู", "บะหมี่"],
  ["दाल", "दिल"],
])("%s does not match %s", (query, text) => {
  expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(query));
});
