export function SignInCodesSection() {
  return null;
}
