import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {memo, type ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import type {RecoveryAssessment} from '../../domain/health/recovery';
import {listRecoverySentences} from '../../format/healthText';
import {EASIER_SESSION_ADVICE} from '../../format/recommendationText';

export const RecoveryBanner = memo(function RecoveryBanner({
  recovery,
}: {
  recovery: RecoveryAssessment;
}): ReactNode {
  return (
    <Banner icon={HeartPulse} color={recovery.isLow ? 'notice' : 'accent'}>
      <AppText variant="subheadStrong">
        {recovery.isLow ? EASIER_SESSION_ADVICE : 'Your recent readings'}
      </AppText>
      {listRecoverySentences(recovery).map(sentence => (
        <AppText key={sentence} variant="footnote" color={recovery.isLow ? 'text' : 'secondaryText'}>
          {sentence}
        </AppText>
      ))}
    </Banner>
  );
});
