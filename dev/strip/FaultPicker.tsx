import { FAULTS, type Fault } from '../standIn/faults';

interface Props {
  serverUrl: string;
  fault: Fault | undefined;
}

export default function FaultPicker({ serverUrl, fault }: Props) {
  return (
    <label>
      The backend should{' '}
      <select
        key={fault}
        defaultValue={fault}
        onChange={event =>
          fetch(`${serverUrl}/fault/${event.target.value}`, { method: 'POST' })
        }
      >
        {Object.entries(FAULTS).map(([name, label]) => (
          <option key={name} value={name}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
