import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel';
import type { PreviewServices } from './createPreviewServices';

/** The iframe gives modals, sheets and useWindowDimensions a window of the phone's size. */
function Desktop() {
  const [phone, setPhone] = useState({
    loadCount: 0,
    services: null as PreviewServices | null,
  });
  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.origin === location.origin && event.data === 'previewReady') {
        const services = (event.source as Window).previewServices;
        setPhone(({ loadCount }) => ({ loadCount: loadCount + 1, services }));
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main className="desktop">
      <iframe
        title="Giusto"
        src={`/index.html${location.search}`}
        allow="autoplay"
      />
      <aside className="panel">
        <h1>Giusto</h1>
        <p>
          The phone app, in a browser. Import offers a sample song, a sample
          video and your own files.
        </p>
        {phone.services && (
          <ControlPanel key={phone.loadCount} services={phone.services} />
        )}
      </aside>
    </main>
  );
}

export function startDesktop(container: HTMLElement): void {
  createRoot(container).render(<Desktop />);
}
