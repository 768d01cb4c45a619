import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FullScreenPage} from '../../components/FullScreenPage';
import {IconTile} from '../../components/IconTile';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme/layout';
import {ONBOARDING_STEPS, type OnboardingStep} from './onboardingSteps';

interface OnboardingPageProps {
  step: OnboardingStep;
  buttons: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({step, buttons, children}: OnboardingPageProps): ReactNode {
  const colors = useColors();
  const progressLabel = `Step ${ONBOARDING_STEPS.indexOf(step) + 1} of ${ONBOARDING_STEPS.length}`;
  // A new step is not a screen change for iOS, so VoiceOver would stay silent.
  useAnnouncement(`${step.title}. ${step.message}`);

  return (
    <FullScreenPage
      footer={
        <View style={styles.footer}>
          <View accessible role="img" aria-label={progressLabel} style={styles.dots}>
            {ONBOARDING_STEPS.map(({name}) => (
              <View
                key={name}
                style={[
                  styles.dot,
                  name === step.name
                    ? [styles.currentDot, {backgroundColor: colors.accent}]
                    : {backgroundColor: colors.separator},
                ]}
              />
            ))}
          </View>
          {buttons}
        </View>
      }
    >
      <View style={styles.content}>
        <View style={styles.icon}>
          <IconTile glyph={step.icon} color={step.color} size={104} />
        </View>
        <AppText role="heading" variant="largeTitle" isCentered>
          {step.title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {step.message}
        </AppText>
        {children}
      </View>
    </FullScreenPage>
  );
}

const styles = StyleSheet.create({
  // Has room for the tallest step, so that the icon and the title stay in position from step to step.
  content: {minHeight: 410, gap: SPACING.md},
  icon: {alignItems: 'center', marginBottom: SPACING.md},
  // Has room for two buttons, so that the first stays in position from step to step.
  footer: {minHeight: 134, gap: SPACING.sm},
  dots: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, marginBottom: SPACING.lg},
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill},
  currentDot: {width: 22},
});
