import { AppButton } from "@/components/ui/AppButton";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import type { Tasting } from "@/lib/drink/tasting";
import { formatShareText, SHARE_FAILURE_MESSAGE } from "@/lib/share-text";
import { layout } from "@/styles/layout";

export function ShareButton({ tasting }: { tasting: Tasting }) {
  const { shareText, reportError } = useServices();
  const { showSnackbar } = useSnackbar();

  function shareTasting() {
    shareText(formatShareText(tasting)).catch((error) => {
      reportError(error);
      showSnackbar(SHARE_FAILURE_MESSAGE);
    });
  }

  return (
    <AppButton
      mode="outlined"
      aria-label={
        tasting.glassNumber === null ? undefined : `Share ${tasting.name}`
      }
      onPress={shareTasting}
      style={layout.grow}
    >
      Share
    </AppButton>
  );
}
