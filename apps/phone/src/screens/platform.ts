import type { UiPlatform } from '@milestones/ui/root';
import { capture } from '../adapters/capture';
import { DateDialog } from '../adapters/date-picker';

// Android's: every map is the vector map, since react-native-maps needs a Google key there.
export const platform: UiPlatform = { capture, DatePicker: DateDialog };
