export function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Stands in for a screen of the operating system. Resolves to the label of the chosen button. */
export function showSystemDialog({ title, text = '', imageUri, buttonLabels = ['Done'] }) {
  const buttons = buttonLabels.map(label => createElement('button', { value: label }, [label]));
  const dialog = createElement('dialog', { ariaLabel: title }, [
    createElement('h3', {}, [title]),
    imageUri
      ? createElement('img', { src: imageUri, alt: 'Shared image' })
      : createElement('p', {}, [text]),
    createElement('form', { method: 'dialog' }, buttons),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
