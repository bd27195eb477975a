import type { InputHTMLAttributes, TargetedSubmitEvent, VNode } from 'preact';
import type { LocationContent } from '../../consoleContract.ts';
import { Dialog, ErrorMessage } from '../controls.tsx';
import { useAction } from '../useAction.ts';

const COORDINATE_ATTRIBUTES = { type: 'number', step: 'any', required: true };

interface LocationDialogProps {
  onSend(location: LocationContent): Promise<void>;
  onClose(): void;
}

function Field({ label, ...attributes }: InputHTMLAttributes & { label: string }): VNode {
  return (
    <label>
      {label}
      <input class="field" {...attributes} />
    </label>
  );
}

function readLocation(form: FormData): LocationContent {
  return {
    kind: 'location',
    lat: Number(form.get('lat')),
    lng: Number(form.get('lng')),
    placeName: String(form.get('placeName')) || undefined,
    placeAddress: String(form.get('placeAddress')) || undefined,
  };
}

export function LocationDialog({ onSend, onClose }: LocationDialogProps): VNode {
  const { isPending, errorMessage, runAction } = useAction();

  function handleSubmit(event: TargetedSubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const location = readLocation(new FormData(event.currentTarget));
    runAction(() => onSend(location).then(onClose));
  }

  return (
    <Dialog title="Share a location" subtitle="Without a name or an address, it is a dropped pin." onClose={onClose}>
      <form class="location-form" onSubmit={handleSubmit}>
        <Field label="Name" name="placeName" />
        <Field label="Address" name="placeAddress" />
        <Field label="Latitude" name="lat" {...COORDINATE_ATTRIBUTES} min={-90} max={90} defaultValue="38.6916" />
        <Field label="Longitude" name="lng" {...COORDINATE_ATTRIBUTES} min={-180} max={180} defaultValue="-9.216" />
        <ErrorMessage prefix="Not sent" message={errorMessage} />
        <button class="button" disabled={isPending}>
          Send location
        </button>
      </form>
    </Dialog>
  );
}
