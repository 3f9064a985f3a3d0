/** Replaces the phone's file picker with the browser's. */
export function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ byteCount: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

/** Replaces the phone's share sheet with a download. */
export async function downloadTextFile({ fileName, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
