import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

const SLOW_STORE_MS = 3000;

export function BillingSection({ services: { billing, clock } }) {
  const { subscription, delayMs, isRefusing } = useStore(billing.store);

  /** The app reads the store on returning to the foreground, which moving the fake clock simulates. */
  async function changeSubscription(applyChange) {
    billing.setRefusing(false);
    await applyChange();
    clock.advance({});
  }

  return (
    <PanelSection title="Billing">
      <PanelText>
        {subscription
          ? `${subscription.willRenew ? 'Renews' : 'Ends'} on ${new Date(subscription.expiresAt).toDateString()}`
          : 'No purchase'}
      </PanelText>
      <PanelRow>
        <PanelButton
          label={subscription ? 'Subscribe' : 'Start trial'}
          onPress={() => changeSubscription(() => billing.purchase('yearly'))}
        />
        {subscription && <PanelButton label="Expire" onPress={() => changeSubscription(billing.expireSubscription)} />}
        <PanelButton
          label="Slow store"
          isActive={delayMs > 0}
          onPress={() => billing.setDelay(delayMs > 0 ? 0 : SLOW_STORE_MS)}
        />
        <PanelButton label="Refuse purchases" isActive={isRefusing} onPress={() => billing.setRefusing(!isRefusing)} />
      </PanelRow>
    </PanelSection>
  );
}
