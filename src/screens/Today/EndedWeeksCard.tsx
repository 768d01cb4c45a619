import {memo, type ReactNode} from 'react';
import {useActivitiesSince} from '../../hooks/useActivitiesSince';
import {useHealthState} from '../../hooks/useHealthState';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {searchBreakOffer} from '../../store/queries/breakOffer';
import {isAwaitingImport} from '../../store/queries/today';
import {BreakOfferCard} from './BreakOfferCard';
import {WeeklyReviewCard} from './WeeklyReviewCard';

/** The weekly review waits for the answer to a break offer, which can remove the weeks that it is based on. */
export const EndedWeeksCard = memo(function EndedWeeksCard(): ReactNode {
  const today = useToday();
  const isImporting = useHealthState('isImporting');
  const isIncomplete = useQuery(isAwaitingImport);
  const {offer, requiredSinceDate} = useQuery(searchBreakOffer);
  useActivitiesSince(requiredSinceDate ?? today);

  if (isIncomplete || requiredSinceDate) return null;
  if (!offer) return <WeeklyReviewCard />;
  return isImporting ? null : <BreakOfferCard offer={offer} />;
});
