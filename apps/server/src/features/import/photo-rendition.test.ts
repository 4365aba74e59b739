import { expect, it } from "vitest";
import { getOriginalPhotoUrl } from "./photo-rendition";

it.each([
  ["/soup-300x200.jpg", "/soup.jpg"],
  ["/soup.png/v1/fill/w_49,h_37/soup.png", "/soup.png"],
  ["/soup?width=172&height=172&v=3", "/soup?v=3"],
])("derives the original of %s", (resizedPath, originalPath) => {
  expect(getOriginalPhotoUrl(`https://example.com${resizedPath}`)).toBe(
    `https://example.com${originalPath}`,
  );
});

it("returns null for a photo that is not resized", () => {
  expect(getOriginalPhotoUrl("https://example.com/soup.jpg?v=3")).toBeNull();
});
