import type { RegionLevel } from '@milestones/atlas/atlas';
import type { CardSubject } from '@milestones/core/cards/cards';
import type { PhotoSubject } from '@milestones/core/photos/cover';
import type { Kind } from '@milestones/core/records/kinds';
import type { PeriodBest, RecordEvent } from '@milestones/core/records/records';
import type { PastHome } from '@milestones/core/settings/settings';
import type { DateRange, Period, TimeFrame } from '@milestones/core/time/period';
import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TimeChoice = TimeFrame | Required<DateRange>;

export type TabRoutes = {
  Records: { period?: Period } | undefined;
  History: { time?: TimeChoice; kind?: Kind; view?: 'milestones' | 'trips' } | undefined;
  Regions: { level?: RegionLevel; code?: string } | undefined;
  Stats: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  SetHome: undefined;
  OfferImport: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `known`, these two open filled. */
  Record: { eventId: string; known?: RecordEvent };
  Best: { kind: Kind; period: Period; known?: PeriodBest };
  /** Any fix on its map, under a title that says why it matters. */
  Spot: { fixId: string; title: string; setAside?: boolean };
  AddPlace: undefined;
  Settings: undefined;
  PastHomes: undefined;
  PastHome: { home: PastHome } | undefined;
  SetAside: undefined;
  About: undefined;
  ImportPhotos: { catchUp?: boolean } | undefined;
  PhotoViewer: { subjects: PhotoSubject[]; photoId?: string };
  ImportFiles: undefined;
  PastImports: undefined;
  Export: undefined;
  Trip: { tripId: string };
  Year: { year: number };
  Share: CardSubject;
};

type Routes = StackRoutes & TabRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
  navigation: { setParams: (params: Partial<Routes[Name]>) => void };
}

export type Navigation = NativeStackNavigationProp<StackRoutes>;

/** To reach a tab from anywhere: `popTo('Tabs', { screen: 'Records' })`. */
export const useNav = (): Navigation => useNavigation<Navigation>();
