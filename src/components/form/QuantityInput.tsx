import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { TextField } from "@/components/ui/TextField";
import { stepQuantity } from "@/lib/schemas/bottle";
import { layout } from "@/styles/layout";

const PRESET_QUANTITIES = ["1", "3", "6", "12"];

type QuantityInputProps = {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
};

export function QuantityInput({ value, error, onChange }: QuantityInputProps) {
  function changeQuantity(delta: 1 | -1) {
    onChange(String(stepQuantity(Number.parseInt(value, 10) || 0, delta)));
  }

  return (
    <View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextField
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            error={error}
            onChangeText={onChange}
          />
        </View>
        <AppIconButton
          isRepeatable
          icon="minus"
          label="One bottle fewer"
          onPress={() => changeQuantity(-1)}
        />
        <AppIconButton
          isRepeatable
          icon="plus"
          label="One bottle more"
          onPress={() => changeQuantity(1)}
        />
      </View>
      <View style={layout.chipRow}>
        {PRESET_QUANTITIES.map((quantity) => (
          <AppChip
            key={quantity}
            label={quantity}
            isSelected={quantity === value}
            onPress={() => onChange(quantity)}
          />
        ))}
      </View>
    </View>
  );
}
