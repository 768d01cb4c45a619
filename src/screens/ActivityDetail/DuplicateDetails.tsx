import type {ReactNode} from 'react';
import {Card, ListCard} from '../../components/Card';
import {DuplicateFlag} from '../../components/DuplicateFlag';
import {ValueRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import type {Activity} from '../../domain/activity';
import {useQuery} from '../../hooks/useQuery';
import {findDuplicatePair, listActivityCopies} from '../../store/queries/duplicates';

export function DuplicateDetails({activity}: {activity: Activity}): ReactNode {
  const pair = useQuery(store => findDuplicatePair(store, activity));
  const copies = useQuery(store => listActivityCopies(store, activity));

  return (
    <>
      {pair && (
        <Card>
          <DuplicateFlag activity={activity} pair={pair} />
        </Card>
      )}
      {copies.length > 0 && (
        <Section
          title="Also recorded by"
          footer="When several apps record one workout, the copies are hidden so that it counts once."
        >
          <ListCard>
            {copies.map(({id, sourceName, hidden}) => (
              <ValueRow key={id} title={sourceName ?? 'Another app'} value={hidden ? 'Hidden' : 'Counted'} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
