import { BottleLinkRow } from "@/components/bottle/BottleLinkRow";
import { TastingRow } from "@/components/entry/TastingRow";
import { OptionRow } from "@/components/layout/OptionList";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { describeStock } from "@/lib/bottles";
import { summarizeEntry } from "@/lib/drink/tasting";
import {
  describeAdditions,
  describeRecordCounts,
} from "@/lib/import/describe-plan";
import type { CsvImportPlan } from "@/lib/import/import-plan";
import { formatCount } from "@/lib/text";
import { NoticeList } from "./NoticeList";

const SAMPLE_COUNT = 3;

type PlanSummaryProps = {
  plan: CsvImportPlan;
  addsMissingRelations: boolean;
  onToggleRelations: () => void;
  onAddFile: () => void;
};

export function PlanSummary({
  plan,
  addsMissingRelations,
  onToggleRelations,
  onAddFile,
}: PlanSummaryProps) {
  const {
    entries,
    bottles,
    collections,
    existingCounts,
    missingRelationCount,
  } = plan;
  const existingRecords = describeRecordCounts(
    existingCounts.tastings,
    existingCounts.bottles,
  );

  return (
    <>
      <SectionCard title="What will happen" isList>
        {plan.missingTables.map((tableName) => (
          <LabeledRow
            key={tableName}
            icon="file-plus-outline"
            title={`Add the ${tableName.replace("-", " ")} file`}
            description={`Some rows refer to it. Its name starts with journal-${tableName}.`}
            trailingIcon="chevron-right"
            onPress={onAddFile}
          />
        ))}
        <LabeledRow
          icon="plus-circle-outline"
          title={`${describeAdditions(plan) || "Nothing"} will be added`}
        />
        {collections.length > 0 && (
          <LabeledRow
            icon="bookmark-outline"
            title={formatCount(collections.length, "new collection")}
            description={collections.map(({ name }) => `“${name}”`).join(", ")}
          />
        )}
        {existingRecords !== "" && (
          <LabeledRow
            icon="check-circle-outline"
            title={`${existingRecords} already there`}
          />
        )}
        {missingRelationCount > 0 && (
          <OptionRow
            role="checkbox"
            isChecked={addsMissingRelations}
            onPress={onToggleRelations}
            title={`Add ${formatCount(missingRelationCount, "link")} to tastings that are already there`}
            description="To their bottles and collections"
          />
        )}
      </SectionCard>
      {entries.length + bottles.length > 0 && (
        <SectionCard title="The first rows" isList>
          {entries.slice(0, SAMPLE_COUNT).map((entry) => (
            <TastingRow
              key={entry.id}
              tasting={summarizeEntry(entry)}
              disabled
            />
          ))}
          {bottles.slice(0, SAMPLE_COUNT).map((bottle) => (
            <BottleLinkRow
              key={bottle.id}
              bottle={bottle}
              description={describeStock(bottle)}
            />
          ))}
        </SectionCard>
      )}
      <NoticeList title="Changed on the way in" notices={plan.adjustments} />
      <NoticeList title="Left out" notices={plan.omissions} />
    </>
  );
}
