import type { ReactNode } from 'react';
import { SignInScreen } from '../account/sign-in-screen';
import { ExportScreen } from '../exports/export-screen';
import { PastHomeScreen } from '../home/past-home-screen';
import { PastHomesScreen } from '../home/past-homes-screen';
import { SetHomeScreen } from '../home/set-home-screen';
import { ImportFilesScreen } from '../imports/import-files-screen';
import { PastImportsScreen } from '../imports/past-imports-screen';
import { OfferImportScreen } from '../onboarding/offer-import-screen';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { ImportPhotosScreen } from '../photos/import-photos-screen';
import { PhotoViewerScreen } from '../photos/photo-viewer-screen';
import { BestScreen } from '../records/best-screen';
import { RecordScreen } from '../records/record-screen';
import { SpotScreen } from '../records/spot-screen';
import { AddPlaceScreen } from '../search/add-place-screen';
import { AboutScreen } from '../settings/about-screen';
import { SetAsideScreen } from '../settings/set-aside-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { ShareScreen } from '../share/share-screen';
import { TripScreen } from '../trips/trip-screen';
import { YearScreen } from '../year/year-screen';
import type { ScreenProps, StackRoutes } from './routes';
import { Tabs } from './tabs';

export const SCREENS: { [Name in keyof StackRoutes]: (props: ScreenProps<Name>) => ReactNode } = {
  Tabs,
  Onboarding: OnboardingScreen,
  SetHome: SetHomeScreen,
  OfferImport: OfferImportScreen,
  SignIn: SignInScreen,
  Record: RecordScreen,
  Best: BestScreen,
  Spot: SpotScreen,
  AddPlace: AddPlaceScreen,
  Settings: SettingsScreen,
  PastHomes: PastHomesScreen,
  PastHome: PastHomeScreen,
  SetAside: SetAsideScreen,
  About: AboutScreen,
  ImportPhotos: ImportPhotosScreen,
  PhotoViewer: PhotoViewerScreen,
  ImportFiles: ImportFilesScreen,
  PastImports: PastImportsScreen,
  Export: ExportScreen,
  Trip: TripScreen,
  Year: YearScreen,
  Share: ShareScreen,
};
