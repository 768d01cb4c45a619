import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {LAYOUT_STYLES} from '../theme/layout';
import {AppText} from './AppText';
import {InlineIcon} from './Icon';

export function FieldError({message}: {message: string | undefined}): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View style={LAYOUT_STYLES.inline}>
      <InlineIcon glyph={CircleAlert} color="destructive" size={16} />
      <AppText role="alert" variant="footnote" color="destructive">
        {message}
      </AppText>
    </View>
  );
}
