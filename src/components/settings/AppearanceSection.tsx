import { ChoiceChips, listChoices } from "@/components/ui/ChoiceChips";
import { SectionCard } from "@/components/ui/SectionCard";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import type { ColorSchemeSetting } from "@/lib/types";
import { selectColorScheme } from "@/store/settings/settings-slice";
import { saveSettings } from "@/store/settings/settings-thunks";

const CHOICES = listChoices<ColorSchemeSetting>({
  system: "System",
  light: "Light",
  dark: "Dark",
});

export function AppearanceSection() {
  const setting = useAppSelector(selectColorScheme);
  const runWrite = useWrite();

  return (
    <SectionCard title="Appearance">
      <ChoiceChips
        label="Theme"
        choices={CHOICES}
        selectedValue={setting}
        onSelect={(colorScheme) =>
          runWrite(saveSettings(() => ({ colorScheme })))
        }
      />
    </SectionCard>
  );
}
