/** Returns the same tint of colors.artworkTints for the same key on every screen. */
export function getArtworkTint(colors, key) {
  const checksum = [...key].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return colors.artworkTints[checksum % colors.artworkTints.length];
}
