import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import type { PickedFile } from '@kardhara/client/editorial/use-uploads.ts'

/** Opens the system's document picker. Resolves to no files if it is cancelled. */
export async function pickFiles(): Promise<Array<PickedFile>> {
  const { assets } = await getDocumentAsync({ multiple: true })
  return (assets ?? []).map(({ name, size = 0, uri, file }) => ({
    name,
    size,
    // The picker gives `file` only in a browser.
    readContent: () => (file ?? new File(uri)).arrayBuffer(),
  }))
}
