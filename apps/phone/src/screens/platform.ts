import type { UiPlatform } from '@milestones/ui/root';
import { capture } from '../adapters/capture';

// Android's: every map is the vector map, since react-native-maps needs a Google key there.
export const platform: UiPlatform = { capture };
