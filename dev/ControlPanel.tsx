import {type ReactNode, useState, useSyncExternalStore} from 'react';
import {z} from 'zod';
import type {HealthKitMode} from '../test/fakes/fakeHealthKit';
import {healthKit, notifications, services} from './previewServices';
import {applyTextScale} from './textScale';

const {accessibility, databaseFile, operatingSystem} = services;

const HEALTH_MODES: [HealthKitMode, string][] = [
  ['allowed', 'Sample records'],
  ['denied', 'Denied'],
  ['timeout', 'Timeout'],
];

// React Native's multiplier for the largest accessibility size.
const LARGEST_FONT_SCALE = 3.571;

const recordListSchema = z.array(z.unknown()).optional();
const healthRecordsSchema = z.object({
  workouts: recordListSchema,
  hrvSamples: recordListSchema,
  restingHeartRateSamples: recordListSchema,
  sleepSamples: recordListSchema,
});

function Toggle({label, onChange}: {label: string; onChange: (isOn: boolean) => void}): ReactNode {
  return (
    <label>
      <input type="checkbox" role="switch" onChange={event => onChange(event.target.checked)} /> {label}
    </label>
  );
}

function HealthControls(): ReactNode {
  const [fileStatus, setFileStatus] = useState('');

  async function loadRecords(file: File | undefined): Promise<void> {
    if (!file) return;
    try {
      healthKit.setRecords(healthRecordsSchema.parse(JSON.parse(await file.text())));
      setFileStatus('Loaded. The next import reads it.');
    } catch (error) {
      setFileStatus(`Not loaded. ${String(error)}`);
    }
  }

  return (
    <>
      <h2>Health</h2>
      {HEALTH_MODES.map(([mode, label]) => (
        <label key={mode}>
          <input
            type="radio"
            name="health"
            defaultChecked={mode === 'allowed'}
            onChange={() => healthKit.setMode(mode)}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        Health records file
        <input type="file" accept=".json" onChange={event => void loadRecords(event.target.files?.[0])} />
      </label>
      <output>{fileStatus}</output>
    </>
  );
}

function ReminderList(): ReactNode {
  const reminders = useSyncExternalStore(notifications.subscribe, notifications.listPendingNotifications);
  return (
    <>
      <h2>Scheduled reminders ({reminders.length})</h2>
      <ol aria-label="Scheduled reminders">
        {reminders.map(({id, fireDate}) => (
          <li key={id}>
            {new Date(fireDate).toLocaleString(undefined, {dateStyle: 'medium', timeStyle: 'short'})}
          </li>
        ))}
      </ol>
    </>
  );
}

function setLargestText(isOn: boolean): void {
  const fontScale = isOn ? LARGEST_FONT_SCALE : 1;
  applyTextScale(fontScale);
  accessibility.setFontScale(fontScale);
}

function setNotificationsBlocked(isBlocked: boolean): void {
  notifications.setPermission(isBlocked ? 'denied' : 'authorized');
  operatingSystem.emitForeground();
}

export function ControlPanel({
  onLoadDemoData,
  onReset,
}: {
  onLoadDemoData: () => void;
  onReset: () => void;
}): ReactNode {
  const [link, setLink] = useState('flexiblefitness://log?type=running&minutes=30');
  return (
    <aside aria-label="Preview controls">
      <button onClick={onLoadDemoData}>Load demo data</button>
      <button onClick={onReset}>Reset</button>
      <Toggle
        label="Make writes fail"
        onChange={isOn => (isOn ? databaseFile.failWrites() : databaseFile.clearFaults())}
      />
      <Toggle label="Largest text" onChange={setLargestText} />
      <Toggle label="Screen reader on" onChange={accessibility.setScreenReaderEnabled} />
      <Toggle label="Block notifications" onChange={setNotificationsBlocked} />
      <label>
        Link
        <input type="text" value={link} onChange={event => setLink(event.target.value)} />
      </label>
      <button onClick={() => operatingSystem.emitUrl(link)}>Open link</button>
      <HealthControls />
      <ReminderList />
    </aside>
  );
}
