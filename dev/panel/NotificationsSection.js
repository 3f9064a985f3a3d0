import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

const COLLAPSED_COUNT = 2;

export function NotificationsSection({ services: { notifier } }) {
  const { pending, delivered } = useStore(notifier.store);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? Infinity : COLLAPSED_COUNT;

  function renderNotifications(notifications, buttonLabel, onPress) {
    return notifications.slice(0, visibleCount).map(({ id, date, title, body }, index) => (
      <View key={index}>
        <PanelText isStrong>{title}</PanelText>
        <PanelText>{body}</PanelText>
        <PanelRow>
          <PanelButton label={buttonLabel} onPress={() => onPress(id)} />
          <PanelText>{new Date(date).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' })}</PanelText>
        </PanelRow>
      </View>
    ));
  }

  return (
    <PanelSection title="Notifications">
      <PanelRow>
        <PanelText>{`${pending.length} pending, ${delivered.length} delivered`}</PanelText>
        <PanelButton label="List all" isActive={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      </PanelRow>
      {renderNotifications([...delivered].reverse(), 'Tap', notifier.tap)}
      {renderNotifications(pending, 'Fire', notifier.fire)}
    </PanelSection>
  );
}
