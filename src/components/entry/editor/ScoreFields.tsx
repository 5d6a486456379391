import { pick } from "es-toolkit/object";
import { Fragment, useState, type ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { FormTextField } from "@/components/form/FormTextField";
import { ScoreSlider } from "@/components/score/ScoreSlider";
import type { TextFieldProps } from "@/components/ui/TextField";
import { withFieldGroup } from "@/contexts/form-context";
import { useBoundField } from "@/hooks/form/use-bound-field";
import { EMPTY_DRINK_VALUES } from "@/lib/form/drink-form";
import {
  SCORE_DIMENSIONS,
  SCORE_LABELS,
  SCORE_NOTE_FIELDS,
  type Score,
} from "@/lib/scores";
import { SPACING } from "@/styles/tokens";

function BoundScoreSlider(
  props: Omit<ComponentProps<typeof ScoreSlider>, "score" | "onChange">,
) {
  const { value, setValue } = useBoundField<Score>();
  return <ScoreSlider score={value} onChange={setValue} {...props} />;
}

/** A note with text is always open. */
function ScoreNoteField({
  isOpened,
  ...props
}: TextFieldProps & { isOpened: boolean }) {
  const { value } = useBoundField<string>();
  if (!isOpened && value === "") return null;
  return (
    <FormTextField
      multiline
      autoFocus={isOpened}
      containerStyle={styles.note}
      {...props}
    />
  );
}

/** The three scores of a drink, each with its optional note. */
export const ScoreFields = withFieldGroup({
  defaultValues: pick(EMPTY_DRINK_VALUES, [
    ...SCORE_DIMENSIONS,
    ...SCORE_NOTE_FIELDS,
  ]),
  props: { nameSuffix: "" },
  render: function ScoreFieldGroup({ group, nameSuffix }) {
    const [openedNotes, setOpenedNotes] = useState({
      nose: false,
      palate: false,
      finish: false,
    });

    return SCORE_DIMENSIONS.map((dimension) => {
      const label = SCORE_LABELS[dimension];
      const noteName = `${label} note${nameSuffix}`;
      const isOpened = openedNotes[dimension];
      const toggleNote = () =>
        setOpenedNotes({ ...openedNotes, [dimension]: !isOpened });

      return (
        <Fragment key={dimension}>
          <group.AppField name={dimension}>
            {() => (
              <BoundScoreSlider
                label={label}
                accessibleName={label + nameSuffix}
                noteName={noteName}
                onToggleNote={toggleNote}
              />
            )}
          </group.AppField>
          <group.AppField name={`${dimension}Note`}>
            {() => (
              <ScoreNoteField
                label={`${label} note`}
                accessibilityLabel={noteName}
                isOpened={isOpened}
                // Otherwise deleting the last character would close the field.
                onChangeText={isOpened ? undefined : toggleNote}
              />
            )}
          </group.AppField>
        </Fragment>
      );
    });
  },
});

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.sm, marginTop: SPACING.md },
});
