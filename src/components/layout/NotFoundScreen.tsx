import { router } from "expo-router";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { ContentScrollView } from "./ContentScrollView";
import { ScreenLayout } from "./ScreenLayout";

export function NotFoundScreen({
  subject,
}: {
  subject: "Tasting" | "Bottle" | "Collection" | "Page";
}) {
  return (
    <ScreenLayout title="Palatebook" hasBackButton>
      <ContentScrollView>
        <EmptyListView
          icon="help-circle-outline"
          title={`${subject} not found`}
          message="It may have been deleted, or the link is out of date."
          action={{
            label: "Go to Journal",
            onPress: () => router.dismissTo("/"),
          }}
        />
      </ContentScrollView>
    </ScreenLayout>
  );
}
