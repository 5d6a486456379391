import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "@/styles/tokens";
import { AttributeList, type Attribute } from "./AttributeList";
import { RecordHeading, type RecordHeadingProps } from "./RecordHeading";
import { SectionCard } from "./SectionCard";

/** The first card of a detail screen. */
export function SummaryCard({
  attributes,
  ...headingProps
}: RecordHeadingProps & { attributes: Attribute[] }) {
  return (
    <SectionCard style={styles.card}>
      <RecordHeading {...headingProps} />
      <Divider style={styles.divider} />
      <AttributeList attributes={attributes} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  divider: { marginVertical: SPACING.xs },
});
