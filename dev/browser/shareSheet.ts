import type {ShareSheet} from '@/services/types';
import './shareSheet.css';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return Object.assign(document.createElement(tag), properties);
}

/** Shows what a recipient would get, in place of the system's share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareContent({message, pngBase64}) {
    const dialog = createElement('dialog', {
      className: 'share-sheet',
      ariaLabel: 'Share sheet',
    });
    if (pngBase64) {
      const src = `data:image/png;base64,${pngBase64}`;
      dialog.append(createElement('img', {src, alt: 'Shared picture'}));
    }
    dialog.append(
      createElement('a', {
        textContent: message,
        href: message.startsWith('http') ? message : `#${message}`,
        target: '_blank',
      }),
      createElement('button', {
        textContent: 'Close',
        onclick: () => dialog.close(),
      }),
    );
    document.body.append(dialog);
    dialog.showModal();
    await new Promise(resolve => dialog.addEventListener('close', resolve));
    dialog.remove();
  },
};
