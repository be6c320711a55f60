const MAX_PHONE_WIDTH_PX = 500;

export function isWiderThanPhone(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH_PX;
}

/** Loads this page in a phone-sized iframe, where sheets and window dimensions are a phone's. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}
