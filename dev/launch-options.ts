import { z } from "zod";
import { BILLING_MODES } from "./billing.fake";

const MAX_ENTRY_COUNT = 100_000;

const launchOptionsSchema = z.object({
  entryCount: z.coerce.number().int().min(0).max(MAX_ENTRY_COUNT).optional(),
  randomSeed: z.string().default("1"),
  billingMode: z.enum(BILLING_MODES).optional(),
  proActive: z.stringbool().optional(),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const result = launchOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success)
    throw new Error(`Invalid URL parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}
