/** Stands in for the system share sheet with a dialog that shows `text`. */
export function shareText(text: string): Promise<void> {
  const dialog = document.querySelector<HTMLDialogElement>('#share-sheet')!
  dialog.querySelector('pre')!.textContent = text
  dialog.showModal()
  return new Promise((resolve) =>
    dialog.addEventListener('close', () => resolve(), { once: true })
  )
}
