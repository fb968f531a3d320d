import type {ShareService} from '../../src/services/types';

const PRINT_FRAME_ID = 'print-frame';

export const browserShare: ShareService = {
  async shareFile({uri, name}) {
    Object.assign(document.createElement('a'), {href: uri, download: name}).click();
  },
  /** Opens the browser's print dialog, which can save a PDF. */
  async sharePdf({html}) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      srcdoc: html,
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  copyText: text => navigator.clipboard.writeText(text),
};
