import type {ReactNode} from 'react';
import {acceptBreakOffer, declineBreakOffer} from '../../actions/pauses';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {useAppContext} from '../../hooks/useAppContext';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import type {BreakOffer} from '../../store/queries/breakOffer';

export function BreakOfferCard({offer}: {offer: BreakOffer}): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const {formatDateRange} = useDateFormats();
  const {runGuardedWrite, runUndoableWrite} = useWriteFeedback();

  return (
    <Card>
      <AppText role="heading" variant="headline">
        A few quiet weeks
      </AppText>
      <AppText variant="subhead" color="secondaryText">
        Were those {offer.weekCount} weeks ({formatDateRange(offer, today)}) a break? Marking them leaves them
        out of your scores.
      </AppText>
      <ButtonRow>
        <Button
          title="Mark as a break"
          onPress={() => void runUndoableWrite(() => acceptBreakOffer(context, offer), 'Break saved')}
        />
        <Button
          variant="plain"
          title="No thanks"
          onPress={() => void runGuardedWrite(() => declineBreakOffer(context, offer))}
        />
      </ButtonRow>
    </Card>
  );
}
