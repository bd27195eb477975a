import type { TargetedSubmitEvent, VNode } from 'preact';
import type { LocationContent } from '../../consoleContract.ts';
import { Dialog } from '../controls.tsx';
import { useAction } from '../useAction.ts';

interface LocationDialogProps {
  onSend(location: LocationContent): Promise<void>;
  onClose(): void;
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
        <label>
          Name
          <input class="field" name="placeName" />
        </label>
        <label>
          Address
          <input class="field" name="placeAddress" />
        </label>
        <label>
          Latitude
          <input class="field" name="lat" type="number" step="any" min={-90} max={90} defaultValue="38.6916" required />
        </label>
        <label>
          Longitude
          <input
            class="field"
            name="lng"
            type="number"
            step="any"
            min={-180}
            max={180}
            defaultValue="-9.216"
            required
          />
        </label>
        {errorMessage && (
          <p class="error" role="alert">
            Not sent: {errorMessage}
          </p>
        )}
        <button class="button" disabled={isPending}>
          Send location
        </button>
      </form>
    </Dialog>
  );
}
