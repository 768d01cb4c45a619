import type {ReactNode} from 'react';
import {ListCard} from '../../components/Card';
import {ActionRow, StatusRow} from '../../components/ListRow';
import {ProgressRow} from '../../components/ProgressRow';
import {Section} from '../../components/Section';
import {formatImportCounts, HEALTH_NOT_CONNECTED} from '../../format/healthText';
import {useAppContext} from '../../hooks/useAppContext';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useHealthState} from '../../hooks/useHealthState';
import {useImportFeedback} from '../../hooks/useImportFeedback';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

const PRIVACY_NOTE =
  'Reads workouts, heart rate variability, resting heart rate and sleep. Nothing is written to Health.';
const NO_RECORDS_HINT =
  'Health has shared no data. There may be none yet, or access is off under Settings › Privacy & Security › Health.';

function HealthStatus(): ReactNode {
  const today = useToday();
  const {formatDateTime} = useDateFormats();
  const settings = useQuery(store => store.getSettings());
  const isImporting = useHealthState('isImporting');
  const hasImportFailed = useHealthState('hasImportFailed');
  const {healthImportEnabled, healthConnected, lastImportAt} = settings;

  function describeStatus(): string {
    if (isImporting) return 'Importing…';
    if (!healthImportEnabled) return 'Optional. Everything also works with manual logging.';
    if (hasImportFailed) {
      return 'The last import didn’t finish. It runs again the next time you open the app.';
    }
    if (!healthConnected || lastImportAt === null) return NO_RECORDS_HINT;
    const counts = formatImportCounts(settings.lastImportAddedCount, settings.lastImportSkippedCount);
    return `Last import ${formatDateTime(lastImportAt, today)}. ${counts}.`;
  }

  return (
    <StatusRow
      title={healthConnected ? 'Health connected' : HEALTH_NOT_CONNECTED}
      detail={describeStatus()}
    />
  );
}

function OlderImport(): ReactNode {
  const {healthImporter} = useAppContext();
  const {reportImport} = useImportFeedback();
  const progress = useHealthState('olderImportProgress');

  if (!progress) {
    return (
      <ActionRow
        title="Import older workouts"
        onPress={() => reportImport(healthImporter.importOlderWorkouts())}
      />
    );
  }
  return (
    <>
      <ProgressRow
        label={`Importing older workouts, ${progress.addedCount} added`}
        fraction={progress.completedFraction}
      />
      <ActionRow title="Cancel" onPress={healthImporter.cancelOlderImport} />
    </>
  );
}

export function HealthSection(): ReactNode {
  const {healthImporter, operatingSystem} = useAppContext();
  const {reportImport} = useImportFeedback();
  const {reportWrite} = useWriteFeedback();
  const {healthImportEnabled, healthConnected} = useQuery(store => store.getSettings());

  return (
    <Section title="Apple Health" footer={PRIVACY_NOTE}>
      <ListCard>
        <HealthStatus />
        {healthImportEnabled ? (
          <ActionRow title="Import now" onPress={() => reportImport(healthImporter.importWorkouts())} />
        ) : (
          <ActionRow title="Connect Health" onPress={() => reportImport(healthImporter.connectHealth())} />
        )}
        {healthConnected && <OlderImport />}
        <ActionRow title="Open system settings" onPress={() => void operatingSystem.openSettings()} />
        {healthImportEnabled && (
          <ActionRow title="Disconnect" onPress={() => void reportWrite(healthImporter.disconnectHealth())} />
        )}
      </ListCard>
    </Section>
  );
}
