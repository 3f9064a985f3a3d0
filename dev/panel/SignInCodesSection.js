import { useStore } from 'zustand';
import { PanelSection, PanelText } from './PanelParts';

const MAX_LISTED_CODES = 3;

export function SignInCodesSection({ services: { apiClient } }) {
  const { messages } = useStore(apiClient.inboxStore);

  return (
    <PanelSection title="Sign-in codes">
      <PanelText>Any email signs in, and plus@example.com has Plus.</PanelText>
      {messages.slice(0, MAX_LISTED_CODES).map(({ to, code, receivedAt }, index) => (
        <PanelText key={receivedAt} isStrong={index === 0}>
          {code} for {to}
        </PanelText>
      ))}
    </PanelSection>
  );
}
