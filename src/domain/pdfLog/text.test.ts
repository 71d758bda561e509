import fc from "fast-check";

import { wrapText } from "./text";

test("wrapText loses and reorders no character", () => {
  const removeSpaces = (text) => text.replace(/\s/g, "");
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200 }), (text) => {
      expect(removeSpaces(wrapText(text, 100, 10).join(""))).toBe(removeSpaces(text));
    }),
    { seed: 1 },
  );
});

test("wrapText breaks between words and keeps line breaks", () => {
  expect(wrapText("Pick up yard signs\r\n\r\nand keys", 60, 10)).toEqual([
    "Pick up yard",
    "signs",
    "and keys",
  ]);
});

test.each(["👩🏽‍🔧", "🇺🇸", "n\u0303"])("wrapText never breaks inside %s", (grapheme) => {
  expect(wrapText(grapheme.repeat(3), 10, 10)).toEqual(Array(3).fill(grapheme));
});
