import type {LucideIcon} from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Music from 'lucide-react-native/icons/music';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shapes from 'lucide-react-native/icons/shapes';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import type {ActivityType} from '../domain/activityType';
import {IconTile} from './IconTile';

export const ACTIVITY_GLYPHS: Record<ActivityType, LucideIcon> = {
  running: SportShoe,
  strength: Dumbbell,
  mobility: PersonStanding,
  walking: Footprints,
  cycling: Bike,
  dance: Music,
  hiit: Zap,
  other: Shapes,
};

export function ActivityIcon({type, size = 38}: {type: ActivityType; size?: number}): ReactNode {
  return <IconTile glyph={ACTIVITY_GLYPHS[type]} color={type} size={size} />;
}
