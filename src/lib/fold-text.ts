const NON_ASCII_PATTERN = /[^\u0000-\u007f]/;
// The first alternative keeps the breve of й, which is a letter of its own.
const DIACRITIC_PATTERN = /(и\u0306)|[\u0300-\u036f]/g;

const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "",
  "’": "",
  ʼ: "",
  "´": "",
  "“": '"',
  "”": '"',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join("")}]`,
  "g",
);

/** The form in which text is compared: without case, accents, apostrophes or curly quotes. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase().replaceAll("'", "");
  // normalize() crosses JNI on Android, so ASCII text skips it.
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize("NFD")
    .replace(DIACRITIC_PATTERN, "$1")
    .normalize("NFC")
    .replace(REPLACEMENT_PATTERN, (letter) => REPLACEMENTS[letter] ?? letter);
}
