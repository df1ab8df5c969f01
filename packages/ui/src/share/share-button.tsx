import type { CardSubject } from '@milestones/core/cards/cards';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '../components/icon-button';
import { useNav } from '../navigation/routes';

/** For a screen's header. */
export function ShareButton(subject: CardSubject): ReactElement {
  const { navigate } = useNav();
  return <IconButton icon={Share} label="Share" onPress={() => navigate('Share', subject)} />;
}
