import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIcon } from "@/components/ui/AppIcon";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { tapFilter } from "@/lib/tap-filter";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", title: "Journal", icon: "notebook-outline" },
  { name: "search", title: "Search", icon: "magnify" },
  { name: "cellar", title: "Cellar", icon: "bottle-wine-outline" },
  { name: "settings", title: "Settings", icon: "cog-outline" },
];

export default function TabsLayout() {
  const { colors, fonts } = useThemeTokens();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{
        tabPress(event) {
          if (!tapFilter.acceptTap()) event.preventDefault();
        },
      }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarActiveBackgroundColor: colors.surfaceVariant,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color }) => (
              <AppIcon name={icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
