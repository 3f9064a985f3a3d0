export function createPrivacyActions() {
  return { recordError: (error) => console.warn(error) };
}
