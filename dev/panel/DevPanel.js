import { ScrollView, StyleSheet } from 'react-native';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { LiveDisplaySection } from './LiveDisplaySection';
import { NotificationsSection } from './NotificationsSection';
import { ScannerSection } from './ScannerSection';
import { ScenarioSection } from './ScenarioSection';
import { SharingSection } from './SharingSection';
import { SignInCodesSection } from './SignInCodesSection';
import { WidgetSection } from './WidgetSection';

export function DevPanel(props) {
  return (
    <ScrollView role="complementary" aria-label="Dev panel" contentContainerStyle={styles.sections}>
      <ScenarioSection {...props} />
      <ClockSection {...props} />
      <DeviceSection {...props} />
      <BillingSection {...props} />
      <SignInCodesSection {...props} />
      <ScannerSection {...props} />
      <SharingSection {...props} />
      <LiveDisplaySection {...props} />
      <WidgetSection {...props} />
      <NotificationsSection {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 8 },
});
