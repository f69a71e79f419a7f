/** A wider window shows the phone frame, whose iframe loads this page again at phone width. */
const MAX_PHONE_WIDTH = 600;

const container = document.getElementById('root')!;

if (window.innerWidth <= MAX_PHONE_WIDTH) {
  const { startPhone } = await import('./startPhone');
  await startPhone(container);
} else {
  const { startDesktop } = await import('./startDesktop');
  startDesktop(container);
}

export {};
