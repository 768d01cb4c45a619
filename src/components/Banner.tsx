import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useColors} from '../hooks/useColors';
import {RADIUS, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {InlineIcon} from './Icon';
import {Row, RowBody} from './Row';

interface BannerProps {
  icon: LucideIcon;
  color: 'accent' | 'notice';
  children: ReactNode;
}

export function Banner({icon, color, children}: BannerProps): ReactNode {
  const colors = useColors();
  const backgroundColor = color === 'notice' ? colors.noticeBackground : colors.surface;
  return (
    <Row accessible style={[styles.banner, {backgroundColor}]}>
      <InlineIcon glyph={icon} color={color} size={24} />
      <RowBody>{children}</RowBody>
    </Row>
  );
}

/** A banner that VoiceOver reads when it appears. */
export function AlertBanner({message}: {message: string}): ReactNode {
  useAnnouncement(message);
  return (
    <Banner icon={CircleAlert} color="notice">
      <AppText role="alert" variant="subheadStrong">
        {message}
      </AppText>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
