import type {ReactNode} from 'react';
import {setWeekStartDay} from '../../actions/settings';
import {ListCard} from '../../components/Card';
import {ChoiceRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {formatWeekday, WEEKDAY_OPTIONS} from '../../format/weekText';
import {useAppContext} from '../../hooks/useAppContext';
import {useQuery} from '../../hooks/useQuery';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

const TITLE = 'Week starts on';

export function WeekSection(): ReactNode {
  const context = useAppContext();
  const {reportWrite} = useWriteFeedback();
  const weekStartDay = useQuery(store => store.getSettings().weekStartDay);

  async function handlePress(): Promise<void> {
    const option = await context.dialogs.chooseOption({title: TITLE, options: WEEKDAY_OPTIONS});
    if (!option || option.value === weekStartDay) return;
    const isConfirmed = await context.dialogs.confirmAction({
      title: `Start weeks on ${option.label}?`,
      message: 'All your weeks are regrouped, so past scores can change. Changing back restores them.',
      confirmLabel: 'Change',
    });
    if (isConfirmed) await reportWrite(setWeekStartDay(context, option.value));
  }

  return (
    <Section title="Week">
      <ListCard>
        <ChoiceRow title={TITLE} value={formatWeekday(weekStartDay)} onPress={() => void handlePress()} />
      </ListCard>
    </Section>
  );
}
