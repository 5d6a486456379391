import { TextInput, View } from "react-native";
import { useTextInput } from "@/hooks/form/use-text-input";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppIconButton } from "./AppIconButton";
import { FieldError } from "./FieldError";

const MAX_QUERY_LENGTH = 1_000;

type SearchInputProps = {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit?: () => void;
};

/** Paper's Searchbar has 40 dp buttons, and exposes its clear button while it is invisible. */
export function SearchInput({
  label,
  query,
  onChange,
  onSubmit,
}: SearchInputProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { refusalMessage, containerProps, inputProps } = useTextInput({
    value: query,
    onChangeText: onChange,
    maxEditLength: MAX_QUERY_LENGTH,
  });

  return (
    <View style={styles.container}>
      <View style={[layout.row, styles.bar]}>
        <AppIcon name="magnify" size={22} color={colors.onSurfaceVariant} />
        <View style={layout.fill} {...containerProps}>
          <TextInput
            role="searchbox"
            accessibilityLabel={label}
            placeholder={label}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.primary}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onSubmitEditing={onSubmit}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {query !== "" && (
          <AppIconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange("")}
          />
        )}
      </View>
      {refusalMessage && <FieldError message={refusalMessage} />}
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
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 16,
    color: colors.onSurface,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
