let sharedUrl;

export const eraseSharedFiles = () => URL.revokeObjectURL(sharedUrl);

export async function shareFile({ name, mimeType, text }) {
  eraseSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
}
