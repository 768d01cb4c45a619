import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ActivityDetailScreen} from '../screens/ActivityDetail/ActivityDetailScreen';
import type {EditActivityScreen} from '../screens/ActivityEditor/EditActivityScreen';
import type {LogActivityScreen} from '../screens/ActivityEditor/LogActivityScreen';
import type {EditBreakScreen} from '../screens/BreakEditor/EditBreakScreen';
import type {NewBreakScreen} from '../screens/BreakEditor/NewBreakScreen';
import type {GoalDetailScreen} from '../screens/GoalDetail/GoalDetailScreen';
import type {GoalEditorScreen} from '../screens/GoalEditor/GoalEditorScreen';
import type {NoteEditorScreen} from '../screens/NoteEditor/NoteEditorScreen';
import type {ScoreExplanationScreen} from '../screens/ScoreExplanation/ScoreExplanationScreen';

/** The route params that a screen declares in its props. */
type ScreenParams<Screen> = Screen extends (props: {route: {params: infer Params}}) => unknown
  ? Params
  : never;

/** The stack inside each tab. */
export type TabStackRoutes = {
  Today: undefined;
  Goals: undefined;
  History: undefined;
  Settings: undefined;
  Trends: undefined;
  GoalDetail: ScreenParams<typeof GoalDetailScreen>;
  ActivityDetail: ScreenParams<typeof ActivityDetailScreen>;
};

export type TabRoutes = Record<
  'TodayTab' | 'GoalsTab' | 'HistoryTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackRoutes>
>;

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  LogActivity: ScreenParams<typeof LogActivityScreen>;
  EditActivity: ScreenParams<typeof EditActivityScreen>;
  NoteEditor: ScreenParams<typeof NoteEditorScreen>;
  GoalEditor: ScreenParams<typeof GoalEditorScreen>;
  NewBreak: ScreenParams<typeof NewBreakScreen>;
  EditBreak: ScreenParams<typeof EditBreakScreen>;
  ScoreExplanation: ScreenParams<typeof ScoreExplanationScreen>;
};

// Types useNavigation() in every screen, without an import from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes, TabStackRoutes {}
  }
}
