import { View } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { AppIcon } from "./AppIcon";
import { AppText, MutedText } from "./AppText";
import { ListRow, type ListRowProps } from "./ListRow";

type LabeledRowProps = ListRowProps & {
  icon?: string;
  title: string;
  description?: string;
  trailingIcon?: string;
  isDestructive?: boolean;
};

export function LabeledRow({
  icon,
  title,
  description,
  trailingIcon,
  isDestructive,
  ...props
}: LabeledRowProps) {
  const { colors } = useThemeTokens();
  return (
    <ListRow {...props}>
      {icon !== undefined && (
        <AppIcon
          name={icon}
          size={22}
          color={isDestructive ? colors.error : colors.primary}
        />
      )}
      <View style={layout.fill}>
        <AppText
          variant="bodyLarge"
          style={isDestructive && { color: colors.error }}
        >
          {title}
        </AppText>
        {Boolean(description) && <MutedText>{description}</MutedText>}
      </View>
      {trailingIcon !== undefined && (
        <AppIcon
          name={trailingIcon}
          size={20}
          color={colors.onSurfaceVariant}
        />
      )}
    </ListRow>
  );
}
