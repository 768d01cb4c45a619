import {type ReactNode, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {DOUBLE_TAP_INTERVAL_MS} from '../../hooks/doubleTapGuard';

/** Starts disabled, because it appears where Next was, and a double tap must not open the permission prompt. */
export function ConnectHealthButton({onPress}: {onPress: () => void}): ReactNode {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button variant="filled" title="Connect Health" disabled={isDisabled} onPress={onPress} />;
}
