import type {ReactNode} from 'react';
import {ListCard} from '../../components/Card';
import {DateTimeRow, SwitchRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {
  addDays,
  combineDateAndTime,
  DAYS_PER_WEEK,
  getLocalDate,
  type LocalDate,
} from '../../domain/localDate';
import {type PauseDates, pauseDatesSchema} from '../../domain/pauseInterval';
import {useDateFormats} from '../../hooks/useDateFormats';

// The picker needs an instant. Noon exists on every day, also when daylight saving time skips midnight.
const PICKER_TIME = '12:00';

export function getBreakDateErrors(dates: PauseDates): {dates?: string} {
  return pauseDatesSchema.safeParse(dates).success
    ? {}
    : {dates: 'The last day can’t be before the first day.'};
}

interface BreakDateFieldsProps {
  dates: PauseDates;
  error: string | undefined;
  onChange: (values: Partial<PauseDates>) => void;
}

/** Shows the inclusive last day, where `PauseDates` has the exclusive `endDate`. */
export function BreakDateFields({
  dates: {startDate, endDate},
  error,
  onChange,
}: BreakDateFieldsProps): ReactNode {
  const {formatLongDate} = useDateFormats();
  const endText =
    endDate === null
      ? 'The break lasts until you resume.'
      : `Resumes by itself on ${formatLongDate(endDate)}.`;

  function handleChangeStart(newStartDate: LocalDate): void {
    const passesEnd = endDate !== null && newStartDate >= endDate;
    onChange({startDate: newStartDate, endDate: passesEnd ? addDays(newStartDate, DAYS_PER_WEEK) : endDate});
  }

  return (
    <Section
      title="Dates"
      footer={`${endText} A week that is paused on every day is left out of your score.`}
    >
      <ListCard>
        <DateTimeRow
          label="First day"
          mode="date"
          value={combineDateAndTime(startDate, PICKER_TIME)}
          onChange={epochMs => handleChangeStart(getLocalDate(epochMs))}
        />
        <SwitchRow
          title="Set a last day"
          value={endDate !== null}
          onChange={hasEnd => onChange({endDate: hasEnd ? addDays(startDate, DAYS_PER_WEEK) : null})}
        />
        {endDate !== null && (
          <DateTimeRow
            label="Last day"
            mode="date"
            value={combineDateAndTime(addDays(endDate, -1), PICKER_TIME)}
            error={error}
            onChange={epochMs => onChange({endDate: addDays(getLocalDate(epochMs), 1)})}
          />
        )}
      </ListCard>
    </Section>
  );
}
