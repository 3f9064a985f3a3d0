export function ScannerSection() {
  return null;
}
