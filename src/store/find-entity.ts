import type { EntityState } from "@reduxjs/toolkit";

/** id can come from a deep link, so inherited keys such as "constructor" must not match. */
export function findEntity<Entity>(
  { entities }: EntityState<Entity, string>,
  id: string | null | undefined,
): Entity | undefined {
  return id && Object.hasOwn(entities, id) ? entities[id] : undefined;
}
