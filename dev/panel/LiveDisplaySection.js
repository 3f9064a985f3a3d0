export function LiveDisplaySection() {
  return null;
}
