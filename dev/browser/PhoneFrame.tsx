import type { CSSProperties, ReactElement } from 'react';

const MAX_PHONE_WIDTH = 600;

const BACKDROP_STYLE: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  background: '#8C8190',
};

const FRAME_STYLE: CSSProperties = {
  boxSizing: 'content-box',
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #120912',
  borderRadius: 36,
  boxShadow: '0 24px 60px rgba(18, 9, 18, 0.45)',
};

export function isDesktopWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** An iframe gives the app a phone-sized window, so its modals and measurements stay inside. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={BACKDROP_STYLE}>
      <iframe title="Sayso on a phone" src={window.location.href} style={FRAME_STYLE} />
    </div>
  );
}
