import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { FormOverallScore } from "./FormOverallScore";

export function OverallScoreRow({ form }: { form: EntryForm }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.row]}>
      <AppText aria-hidden variant="titleLarge" style={layout.fill}>
        Overall
      </AppText>
      <FormOverallScore form={form} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
