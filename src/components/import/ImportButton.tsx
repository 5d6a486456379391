import { clsx } from "clsx";
import { AppButton } from "@/components/ui/AppButton";
import { describeAdditions } from "@/lib/import/describe-plan";
import type { CsvImportPlan } from "@/lib/import/import-plan";
import { layout } from "@/styles/layout";

type ImportButtonProps = {
  /** Null while a file has an error. */
  plan: CsvImportPlan | null;
  /** plan holds only the newest tastings of the files. */
  isPartial: boolean;
  onPress: () => void;
};

export function ImportButton({ plan, isPartial, onPress }: ImportButtonProps) {
  const additions = plan ? describeAdditions(plan) : "";

  return (
    <AppButton
      mode="contained"
      disabled={additions === ""}
      onPress={onPress}
      style={layout.grow}
    >
      {plan && additions === ""
        ? "Nothing to import"
        : clsx("Import", isPartial && "the newest", additions)}
    </AppButton>
  );
}
