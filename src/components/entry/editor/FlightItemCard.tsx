import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { FormTextField } from "@/components/form/FormTextField";
import { ScrollAnchor } from "@/components/form/ScrollAnchor";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";
import { PROPER_NAME_PROPS } from "@/components/ui/TextField";
import { useParentScrollAnchors } from "@/contexts/scroll-anchors-context";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFlightItemScore } from "@/hooks/entry/use-flight-item-score";
import { getGlassName } from "@/lib/drink/tasting";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";
import { ScoreFields } from "./ScoreFields";

type FlightItemCardProps = {
  form: EntryForm;
  index: number;
  isNewlyAdded: boolean;
  onRemove: (index: number) => void;
};

export function FlightItemCard({
  form,
  index,
  isNewlyAdded,
  onRemove,
}: FlightItemCardProps) {
  const { scrollToAnchor } = useParentScrollAnchors();
  const score = useFlightItemScore(form, index);
  const glassName = getGlassName(index + 1);
  const path = `flightItems[${index}]` as const;

  useEffect(() => {
    if (isNewlyAdded) scrollToAnchor(path);
  }, [isNewlyAdded, path, scrollToAnchor]);

  return (
    <ScrollAnchor name={path} role="group" aria-label={glassName}>
      <SectionCard isList>
        <View style={[layout.row, styles.header]}>
          <AppText aria-hidden variant="titleLarge" style={styles.number}>
            {index + 1}
          </AppText>
          <FormTextField
            form={form}
            path={`${path}.name`}
            accessibilityLabel={`Name of ${glassName}`}
            placeholder={glassName}
            {...PROPER_NAME_PROPS}
            autoFocus={isNewlyAdded}
            containerStyle={layout.fill}
          />
          <ScoreBadge label={`Score of ${glassName}`} score={score} />
        </View>
        <ScoreFields
          form={form}
          pathPrefix={`${path}.`}
          subjectName={glassName}
        />
        <View style={[layout.row, styles.footer]}>
          <FormTextField
            form={form}
            path={`${path}.note`}
            accessibilityLabel={`Note on ${glassName}`}
            placeholder="Note"
            multiline
            style={styles.note}
            containerStyle={layout.fill}
          />
          <AppIconButton
            icon="trash-can-outline"
            label={`Remove ${glassName}`}
            onPress={() => onRemove(index)}
          />
        </View>
      </SectionCard>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md, paddingBottom: 0 },
  number: { minWidth: 20, textAlign: "center" },
  footer: { padding: SPACING.md, paddingTop: SPACING.xs },
  note: { minHeight: MIN_TOUCH_SIZE, maxHeight: 160 },
});
