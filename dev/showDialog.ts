/** Shows `content` in a modal dialog, in place of a system sheet that the browser lacks. */
export function showDialog(title: string, content: HTMLElement): Promise<void> {
  const dialog = document.createElement('dialog');
  const heading = Object.assign(document.createElement('h3'), { textContent: title });
  const doneButton = Object.assign(document.createElement('button'), { textContent: 'Done' });
  dialog.ariaLabel = title;
  dialog.style.cssText =
    'width: min(82vw, 820px); border: 0; border-radius: 16px; font-family: sans-serif';
  doneButton.style.cssText = 'min-height: 48px; width: 100%; margin-top: 12px; font-size: 16px';
  doneButton.onclick = () => dialog.close();
  dialog.append(heading, content, doneButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
