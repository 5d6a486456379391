import "@kayahr/text-encoding/encodings/utf-16le";
import "@kayahr/text-encoding/encodings/windows-1252";
import { TextDecoder as LegacyTextDecoder } from "@kayahr/text-encoding/no-encodings";
import { attempt } from "es-toolkit/util";

export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

/** bytes is null for a file above MAX_FILE_BYTE_COUNT, which is never read. */
export type PickedFile = { name: string; bytes: Uint8Array | null };

export const ENCODING_LABELS = {
  "utf-8": "UTF-8",
  "windows-1252": "Western",
  "utf-16le": "UTF-16",
};

export type FileEncoding = keyof typeof ENCODING_LABELS;

/** message is shown to the user. */
export class UnreadableFileError extends Error {}

export class EncodingError extends UnreadableFileError {}

// Matched against the first bytes, read as Latin-1.
const OTHER_FORMATS: [RegExp, string][] = [
  [
    /^(PK\x03\x04|\xd0\xcf\x11\xe0|\x1f\x8b|Rar!|7z\xbc)/,
    "a workbook or an archive",
  ],
  [
    /^(\xef\xbb\xbf)?\s*<(!doctype|!--|html|head|body|meta|table|\?xml)/i,
    "a web page",
  ],
  [/^(\xef\xbb\xbf)?\s*(\[\s*)?\{\s*"/, "a JSON file"],
  [/^%PDF/, "a PDF"],
];

export function decodeFile(
  { bytes }: PickedFile,
  encoding: FileEncoding,
): string {
  if (!bytes)
    throw new UnreadableFileError(
      "This file is larger than 50 MB. Split it into smaller files.",
    );

  const signature = String.fromCharCode(...bytes.subarray(0, 200));
  const [, formatName] =
    OTHER_FORMATS.find(([pattern]) => pattern.test(signature)) ?? [];
  if (formatName)
    throw new UnreadableFileError(
      `This is ${formatName}. Save or export it as CSV, then choose that file.`,
    );

  // On a phone, the global TextDecoder supports only UTF-8.
  const Decoder = encoding === "utf-8" ? TextDecoder : LegacyTextDecoder;
  const [, text] = attempt(() =>
    new Decoder(encoding, { fatal: true }).decode(bytes),
  );
  // UTF-16 is valid in the other encodings too, but then starts with NULs or a reversed byte order mark.
  if (text === null || /[\0\ufffe]/.test(text.slice(0, 8)))
    throw new EncodingError(
      `This file is not ${ENCODING_LABELS[encoding]} text. Choose how it was saved, or save it again as CSV UTF-8.`,
    );
  return text;
}
