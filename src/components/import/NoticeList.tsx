import { useState } from "react";
import { View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { describeNoticeSubject } from "@/lib/import/describe-plan";
import type { ImportNotice } from "@/lib/import/import-plan";
import { formatCount, joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";

const COLLAPSED_SUBJECT_LENGTH = 300;
const PAGE_SIZE = 20;

function NoticeRow({ notice }: { notice: ImportNotice }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const subject = describeNoticeSubject(notice);
  const isCut = !isExpanded && subject.length > COLLAPSED_SUBJECT_LENGTH;
  const rowCount = new Set(notice.rowNumbers).size;

  return (
    <ListRow>
      <View style={layout.fill}>
        <AppText variant="titleSmall">
          {joinParts([
            notice.reason,
            rowCount > 0 ? formatCount(rowCount, "row") : null,
          ])}
        </AppText>
        <MutedText>
          {isCut ? `${subject.slice(0, COLLAPSED_SUBJECT_LENGTH)}…` : subject}{" "}
          of {notice.fileName}
        </MutedText>
        {isCut && (
          <AppButton onPress={() => setIsExpanded(true)}>Show all</AppButton>
        )}
      </View>
    </ListRow>
  );
}

export function NoticeList({
  title,
  notices,
}: {
  title: string;
  notices: ImportNotice[];
}) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (notices.length === 0) return null;

  return (
    <SectionCard title={title} isList>
      {notices.slice(0, shownCount).map((notice) => (
        <NoticeRow key={notice.fileName + notice.reason} notice={notice} />
      ))}
      {notices.length > shownCount && (
        <LabeledRow
          icon="chevron-down"
          title="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
