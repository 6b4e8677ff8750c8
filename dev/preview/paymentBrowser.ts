import { i18n } from '../../src/i18n';
import type { PaymentBrowser } from '../../src/services';

/** Shows the payment page in a full-screen dialog, as the phone's in-app browser does. */
function openPaymentPage(paymentUrl: string): Promise<void> {
  const dialog = document.createElement('dialog');
  const closeButton = document.createElement('button');
  closeButton.textContent = i18n.t('common.close');
  closeButton.onclick = () => dialog.close();
  const frame = document.createElement('iframe');
  frame.title = 'payment';
  frame.src = paymentUrl;
  dialog.append(closeButton, frame);
  document.body.append(dialog);
  dialog.showModal();

  function handleMessage(event: MessageEvent): void {
    if (event.data === 'payment-return') {
      dialog.close();
    }
  }
  window.addEventListener('message', handleMessage);

  return new Promise((resolve) => {
    dialog.onclose = () => {
      window.removeEventListener('message', handleMessage);
      dialog.remove();
      resolve();
    };
  });
}

export const paymentBrowser: PaymentBrowser = {
  getReturnUrl: () => `${location.origin}/payment-return.html`,
  openPaymentPage,
};
