import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {completeOnboarding} from '../../actions/settings';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {FileTaskStatus} from '../../components/FileTaskStatus';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {WEEKDAY_OPTIONS} from '../../format/weekText';
import {useAppContext} from '../../hooks/useAppContext';
import {useFileTask} from '../../hooks/useFileTask';
import {useImportFeedback} from '../../hooks/useImportFeedback';
import {useStoreRestoreTask} from '../../hooks/useRestoreTask';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';
import {ConnectHealthButton} from './ConnectHealthButton';
import {OnboardingPage} from './OnboardingPage';
import {ONBOARDING_STEPS, type OnboardingStep} from './onboardingSteps';

export function OnboardingScreen(): ReactNode {
  const context = useAppContext();
  const {reportImport} = useImportFeedback();
  const {reportWrite} = useWriteFeedback();
  const {taskState, runTask} = useFileTask();
  const restoreTask = useStoreRestoreTask();
  const [stepIndex, setStepIndex] = useState(0);
  const [weekStartDay, setWeekStartDay] = useState(DEFAULT_SETTINGS.weekStartDay);
  const step = ONBOARDING_STEPS[stepIndex];
  if (!step) throw new Error(`stepIndex ${stepIndex} is out of range`);

  function handleNext(): void {
    setStepIndex(stepIndex + 1);
  }

  function handleConnect(): void {
    reportImport(context.healthImporter.connectHealth());
    handleNext();
  }

  const nextButton = <Button variant="filled" title="Next" onPress={handleNext} />;
  const buttonsByStep: Record<OnboardingStep['name'], ReactNode> = {
    weeks: (
      <FileTaskStatus taskState={taskState}>
        {nextButton}
        <Button variant="plain" title="Restore from backup" onPress={() => void runTask(restoreTask)} />
      </FileTaskStatus>
    ),
    durations: nextButton,
    score: nextButton,
    health: (
      <>
        <ConnectHealthButton onPress={handleConnect} />
        <Button variant="plain" title="Skip" onPress={handleNext} />
      </>
    ),
    weekStart: (
      <Button
        variant="filled"
        title="Get started"
        onPress={() => void reportWrite(completeOnboarding(context, weekStartDay))}
      />
    ),
  };

  return (
    <OnboardingPage key={step.name} step={step} buttons={buttonsByStep[step.name]}>
      {step.name === 'weekStart' && (
        <View role="radiogroup" aria-label="Week starts on" style={[LAYOUT_STYLES.wrap, styles.weekdays]}>
          {WEEKDAY_OPTIONS.map(({label, value}) => (
            <Chip
              key={value}
              role="radio"
              title={label}
              isSelected={value === weekStartDay}
              onPress={() => setWeekStartDay(value)}
            />
          ))}
        </View>
      )}
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  weekdays: {justifyContent: 'center', marginTop: SPACING.sm},
});
