import { ACCOUNT_KEY_PREFIX } from '../account/account-storage.ts'
import { parseStoredJson } from '../state/stored-json.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { KeyValueStorage } from '../platform/platform.ts'

/** Typed text kept on the device, so that it survives a failed save, a reload or an expired session. */
export interface UnsavedEdit {
  baseVersion: string | undefined
  changes: Partial<ResourceForm>
}

export function getUnsavedEditKey(editorKey: string): string {
  return `${ACCOUNT_KEY_PREFIX}unsaved-edit.${editorKey}`
}

export async function readUnsavedEdit(
  storage: KeyValueStorage,
  storageKey: string,
): Promise<UnsavedEdit | null> {
  const edit = parseStoredJson(
    await storage.getItem(storageKey).catch(() => null),
  ) as Partial<UnsavedEdit> | null | undefined
  return edit?.changes
    ? { baseVersion: edit.baseVersion, changes: edit.changes }
    : null
}

/** Returns the fields of `form` that differ from `baseForm`. */
export function diffForms(
  baseForm: ResourceForm,
  form: ResourceForm,
): Partial<ResourceForm> {
  const changedEntries = Object.entries(form).filter(([name, value]) => {
    const baseValue = baseForm[name as keyof ResourceForm]
    return (
      value !== baseValue &&
      (typeof value !== 'object' ||
        JSON.stringify(value) !== JSON.stringify(baseValue))
    )
  })
  return Object.fromEntries(changedEntries)
}
