const SAMPLE_PHOTO_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#8A5A3B"/>
    <path d="M0 140h800M0 300h800M0 460h800" stroke="#74492E" stroke-width="8"/>
    <circle cx="410" cy="315" r="215" fill="#5E3A24"/>
    <circle cx="400" cy="300" r="215" fill="#F7F3EA"/>
    <circle cx="400" cy="300" r="170" fill="#D9482B"/>
    <path d="M400 300a25 25 0 1 1 35-30 65 65 0 1 1-115 10" fill="none" stroke="#FBE9D7" stroke-width="14" stroke-linecap="round"/>
    <path d="M440 345q20-50 70-35-15 50-70 35zm0 0q45 5 50 55-50-5-50-55z" fill="#3F8F3A"/>
  </svg>`;

export const SAMPLE_PHOTO_DATA_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_PHOTO_SVG)}`;

/** Picks the same drawing of a bowl of soup from either source. */
export function createFakePhotoPicker() {
  return { canUseCamera: true, pickPhoto: async () => SAMPLE_PHOTO_DATA_URI };
}
