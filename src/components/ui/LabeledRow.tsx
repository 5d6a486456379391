import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { ListRow, type ListRowProps } from "./ListRow";
import { MutedText } from "./MutedText";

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
        <Icon
          source={icon}
          size={22}
          color={isDestructive ? colors.error : colors.primary}
        />
      )}
      <View style={layout.fill}>
        <Text
          variant="bodyLarge"
          numberOfLines={2}
          style={isDestructive && { color: colors.error }}
        >
          {title}
        </Text>
        {Boolean(description) && (
          <MutedText numberOfLines={2}>{description}</MutedText>
        )}
      </View>
      {trailingIcon !== undefined && (
        <Icon source={trailingIcon} size={20} color={colors.onSurfaceVariant} />
      )}
    </ListRow>
  );
}
