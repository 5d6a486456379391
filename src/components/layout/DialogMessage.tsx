import { ScrollView, StyleSheet } from "react-native";
import { MutedText } from "@/components/ui/AppText";

/** Scrolls when large text leaves too little height, so the dialog's buttons stay in view. */
export function DialogMessage({ text }: { text: string }) {
  return (
    <ScrollView tabIndex={0} style={styles.scrollView}>
      <MutedText>{text}</MutedText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
