import { TextInput, View } from "react-native";
import { Icon } from "react-native-paper";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";
import { AppIconButton } from "./AppIconButton";

type SearchInputProps = {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
};

/** Paper's Searchbar has 40 dp buttons, and exposes its clear button while it is invisible. */
export function SearchInput({ query, onChange, onSubmit }: SearchInputProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  return (
    <View style={styles.container}>
      <View style={[layout.row, styles.bar]}>
        <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
        <TextInput
          role="searchbox"
          accessibilityLabel="Search tastings"
          placeholder="Search tastings"
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {query !== "" && (
          <AppIconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange("")}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
  },
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    color: colors.onSurface,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
