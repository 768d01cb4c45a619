import type {ReactNode} from 'react';
import {ListCard} from '../../components/Card';
import {TextRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Section} from '../../components/Section';
import {BackupSection} from './BackupSection';
import {DeleteAllSection} from './DeleteAllSection';
import {HealthSection} from './HealthSection';
import {ReminderSection} from './ReminderSection';
import {WeekSection} from './WeekSection';

const DISCLAIMER =
  'Flexible Fitness offers fitness and wellness guidance only. It does not diagnose or treat any condition. For questions about your health, talk to a medical professional.';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenScrollView>
      <HealthSection />
      <WeekSection />
      <ReminderSection />
      <BackupSection />
      <DeleteAllSection />
      <Section title="About">
        <ListCard>
          <TextRow text={DISCLAIMER} />
        </ListCard>
      </Section>
    </ScreenScrollView>
  );
}
