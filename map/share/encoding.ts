const JPEG_QUALITY = 0.97;

export async function toBase64(blob: Blob): Promise<string> {
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = () => reject(new Error('The picture could not be read.'));
    reader.readAsDataURL(blob);
  });
  return (reader.result as string).split(',')[1];
}

/** Returns base64. `toBlob` is avoided because Chromium runs it at idle priority, which can delay it by seconds. */
export function encodeJpeg(canvas: HTMLCanvasElement): string {
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
}
