const NOTICE_DURATION_MS = 4000;

/** Shows what a phone would present in its own interface, such as the share sheet. */
export function showSystemNotice(text: string): void {
  const notice = document.createElement('div');
  notice.role = 'status';
  notice.dataset.testid = 'system-notice';
  notice.textContent = text;
  notice.style.cssText = `position: fixed; inset: auto 12px 12px; z-index: 9999; padding: 16px;
    border-radius: 14px; background: #2c2c2e; color: #fff; font: 14px/1.4 system-ui;
    white-space: pre-wrap; overflow-wrap: anywhere; pointer-events: none;`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
