import {type ReactNode, useEffect, useState} from 'react';
import {setReminderOn, setReminderTime} from '../../actions/reminders';
import {ListCard} from '../../components/Card';
import {ActionRow, DateTimeRow, StatusRow, SwitchRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {combineDateAndTime, getLocalTime} from '../../domain/localDate';
import {useAppContext} from '../../hooks/useAppContext';
import {useQuery} from '../../hooks/useQuery';
import {useServices} from '../../hooks/useServices';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

// The picker needs an instant. No time zone skips an hour on this date.
const PICKER_DATE = '2024-01-15';

function PermissionStatus(): ReactNode {
  const {reminderScheduler, operatingSystem} = useServices();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    function readPermission(): void {
      void reminderScheduler.readIsAllowed().then(setIsAllowed);
    }
    readPermission();
    return operatingSystem.subscribeToForeground(readPermission);
  }, [reminderScheduler, operatingSystem]);

  if (isAllowed) return null;
  return (
    <ListCard>
      <StatusRow
        title="Notifications are not allowed"
        detail="Allow them for Flexible Fitness to get your reminder."
      />
      <ActionRow title="Open notification settings" onPress={() => void operatingSystem.openSettings()} />
    </ListCard>
  );
}

export function ReminderSection(): ReactNode {
  const context = useAppContext();
  const {reportWrite} = useWriteFeedback();
  const {reminderOn, reminderTime} = useQuery(store => store.getSettings());

  return (
    <Section
      title="Reminder"
      footer="It stays quiet during breaks, and once all your goals are met for the week."
    >
      <ListCard>
        <SwitchRow
          title="Daily reminder"
          value={reminderOn}
          onChange={isOn => void reportWrite(setReminderOn(context, isOn))}
        />
        {reminderOn && (
          <DateTimeRow
            label="Reminder time"
            mode="time"
            value={combineDateAndTime(PICKER_DATE, reminderTime)}
            onChange={epochMs => void reportWrite(setReminderTime(context, getLocalTime(epochMs)))}
          />
        )}
      </ListCard>
      {reminderOn && <PermissionStatus />}
    </Section>
  );
}
