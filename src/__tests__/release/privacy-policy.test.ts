import { readFileSync } from "node:fs";
import legalText from "../../../assets/legal-text.json";

it("publishes the same privacy policy that the app shows", () => {
  const { title, effectiveOn, sections } = legalText.privacy;
  const paragraphs = [
    `# ${title}`,
    `Effective ${effectiveOn}.`,
    ...sections.flatMap(({ heading, body }) => [`## ${heading}`, body]),
  ];
  expect(
    readFileSync("PRIVACY.md", "utf8")
      .trim()
      .split(/[\r\n]+/),
  ).toEqual(paragraphs);
});
