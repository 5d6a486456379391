import { View, type ViewProps } from "react-native";
import { useParentScrollAnchors } from "@/contexts/scroll-anchors-context";

export function ScrollAnchor({ name, ...props }: ViewProps & { name: string }) {
  const { addAnchor } = useParentScrollAnchors();
  return (
    <View
      ref={(view) => (view ? addAnchor(name, view) : undefined)}
      collapsable={false}
      {...props}
    />
  );
}
