interface SystemDialog<Label> {
  title: string
  message: string
  buttonLabels: Label[]
}

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent })
}

/** Stands in for a system prompt or sheet. Resolves with the chosen label, or '' when dismissed. */
export function showSystemDialog<const Label extends string>({
  title,
  message,
  buttonLabels,
}: SystemDialog<Label>): Promise<Label | ''> {
  const dialog = document.createElement('dialog')
  dialog.ariaLabel = title
  dialog.append(createTextElement('h2', title), createTextElement('p', message))
  for (const label of buttonLabels) {
    dialog.appendChild(createTextElement('button', label)).onclick = () =>
      dialog.close(label)
  }
  document.body.appendChild(dialog).showModal()

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove()
      resolve(dialog.returnValue as Label | '')
    }
  })
}
