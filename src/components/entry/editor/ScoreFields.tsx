import { StyleSheet, View } from "react-native";
import { ScoreSlider } from "@/components/score/ScoreSlider";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormField } from "@/hooks/form/use-validated-form";
import type { EntryFormValues } from "@/lib/form/entry-form";
import {
  SCORE_DIMENSIONS,
  SCORE_LABELS,
  type Score,
  type ScoreDimension,
} from "@/lib/scores";
import { SPACING } from "@/styles/tokens";

type ScoreFieldsProps = {
  form: EntryForm;
  /** Selects the entry's own scores or those of one flight item. */
  pathPrefix: "" | `flightItems[${number}].`;
  subjectName?: string;
};

function ScoreField({
  form,
  pathPrefix,
  subjectName,
  dimension,
}: ScoreFieldsProps & { dimension: ScoreDimension }) {
  const { value, setValue } = useFormField<EntryFormValues, Score>(
    form,
    `${pathPrefix}${dimension}`,
  );
  return (
    <ScoreSlider
      label={SCORE_LABELS[dimension]}
      subjectName={subjectName}
      score={value}
      onChange={setValue}
    />
  );
}

export function ScoreFields(props: ScoreFieldsProps) {
  return (
    <View style={styles.container}>
      {SCORE_DIMENSIONS.map((dimension) => (
        <ScoreField key={dimension} dimension={dimension} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
