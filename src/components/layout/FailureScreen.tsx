import { SafeAreaView } from "react-native-safe-area-context";
import { MutedText } from "@/components/ui/AppText";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { ContentScrollView } from "./ContentScrollView";

type FailureScreenProps = {
  title: string;
  message: string;
  detail: string;
  onRetry: () => void;
};

/** Uses neither the router nor the store, because it is shown when one of them has failed. */
export function FailureScreen({
  title,
  message,
  detail,
  onRetry,
}: FailureScreenProps) {
  const { colors } = useThemeTokens();
  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <ContentScrollView isCentered>
        <EmptyListView
          isError
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: "Retry", onPress: onRetry }}
        />
        <MutedText
          selectable
          variant="bodySmall"
          style={[layout.column, layout.centeredText]}
        >
          {detail}
        </MutedText>
      </ContentScrollView>
    </SafeAreaView>
  );
}
