let frame: HTMLIFrameElement | undefined;

/** On the web expo-print prints the app's own screen. The frame stays, since a browser may read it after `print` returns. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  const loaded = new Promise((resolve) => frame?.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.print();
}
