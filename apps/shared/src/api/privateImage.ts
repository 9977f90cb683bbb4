/**
 * Image sends no token, so a photo of a place that is not approved is downloaded
 * through the HTTP client as a blob and shown from this data URL.
 */
export function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
