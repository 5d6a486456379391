import { createNameSchema } from "./fields";

const MAX_COLLECTION_NAME_LENGTH = 50;

export const collectionNameSchema = createNameSchema(
  MAX_COLLECTION_NAME_LENGTH,
);

/** Equal for names that differ only in case, in any script. The round trip covers ß, ẞ and ς. */
export function getCollectionNameKey(name: string): string {
  return name.toLowerCase().toUpperCase().toLowerCase().normalize("NFC");
}
