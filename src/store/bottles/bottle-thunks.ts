import * as repository from "@/db/bottle-repository";
import {
  createBottleFormSchema,
  stepQuantity,
  type BottleFormValues,
} from "@/lib/schemas/bottle";
import { bottleDeleted } from "@/store/events";
import {
  createProWrite,
  eraseAfterWrite,
  parseInput,
  requireRecord,
  type WriteThunk,
} from "@/store/write-path";
import { bottleSaved, selectBottleById } from "./bottles-slice";

export function saveBottle(
  bottleId: string,
  values: BottleFormValues,
): WriteThunk {
  return createProWrite(
    "cellar",
    async ({ transaction, state, currentTime }) => {
      const bottle = {
        ...parseInput(createBottleFormSchema(currentTime), values),
        id: bottleId,
        createdAt:
          selectBottleById(state, bottleId)?.createdAt ??
          currentTime.toISOString(),
      };
      await repository.upsertBottle(transaction, bottle);
      return bottleSaved(bottle);
    },
  );
}

/** Relative to the stored quantity, so each of several rapid calls counts; it stops at 0. */
export function changeBottleQuantity(
  bottleId: string,
  delta: number,
): WriteThunk {
  return createProWrite("cellar", async ({ transaction, state }) => {
    const storedBottle = requireRecord(
      selectBottleById(state, bottleId),
      "bottle",
    );
    const bottle = {
      ...storedBottle,
      quantity: stepQuantity(storedBottle.quantity, delta),
    };
    await repository.upsertBottle(transaction, bottle);
    return bottleSaved(bottle);
  });
}

export function deleteBottle(bottleId: string): WriteThunk {
  return eraseAfterWrite(
    createProWrite("cellar", async ({ transaction }) => {
      await repository.deleteBottle(transaction, bottleId);
      return bottleDeleted(bottleId);
    }),
  );
}
