import {useMemo} from 'react';
import {assessRecovery, type RecoveryAssessment} from '../../domain/health/recovery';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useHealthState} from '../../hooks/useHealthState';

export function useRecovery(): RecoveryAssessment | null {
  const samples = useHealthState('recoverySamples');
  const now = useCurrentMinute();
  return useMemo(() => assessRecovery(samples, now), [samples, now]);
}
