import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** The app that receives a file may read it late, so it stays until the next export or sign-out. */
export function eraseSharedFiles() {
  if (outbox().exists) outbox().delete();
}

export async function shareFile({ name, mimeType, text }) {
  eraseSharedFiles();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
