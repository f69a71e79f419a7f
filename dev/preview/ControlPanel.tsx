import { useState, type ReactNode } from 'react';
import { DEFAULT_CAPACITY_BYTES } from '../storage/MemoryFileStorage';
import type { PreviewServices } from './createPreviewServices';

function Row({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div role="group" aria-label={label}>
      <span className="label">{label}</span>
      <div>{children}</div>
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** Values by their text. The first is the stand-in's initial state. */
  options: Record<string, Value>;
  onChange(value: Value): void;
}

function Choice<const Value>({ label, options, onChange }: ChoiceProps<Value>) {
  const [selectedText, setSelectedText] = useState(Object.keys(options)[0]);
  return (
    <Row label={label}>
      {Object.entries(options).map(([text, value]) => (
        <button
          key={text}
          aria-pressed={text === selectedText}
          onClick={() => {
            setSelectedText(text);
            onChange(value);
          }}
        >
          {text}
        </button>
      ))}
    </Row>
  );
}

/** Switches for what the store and the phone would answer. */
export function ControlPanel({ services }: { services: PreviewServices }) {
  const { billing, mediaPicker, files } = services;
  return (
    <>
      <section aria-label="Store">
        <Choice
          label="Store"
          options={{ Online: false, Offline: true }}
          onChange={billing.setOffline}
        />
        <Choice
          label="Purchase"
          options={{ Success: 'success', Pending: 'pending', Error: 'error' }}
          onChange={billing.setPurchaseOutcome}
        />
        <Row label="Pro">
          <button onClick={billing.completePendingPurchase}>
            Approve pending
          </button>
          <button onClick={billing.refund}>Refund</button>
        </Row>
      </section>
      <section aria-label="Phone">
        <Choice
          label="Gallery"
          options={{ Allowed: false, Denied: true }}
          onChange={mediaPicker.setGalleryDenied}
        />
        <Choice
          label="Storage"
          options={{ Free: DEFAULT_CAPACITY_BYTES, Full: 0 }}
          onChange={capacityBytes => {
            files.capacityBytes = capacityBytes;
          }}
        />
      </section>
    </>
  );
}
