import BatteryFull from 'lucide-react-native/icons/battery-full';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { isFramed } from '../desk/desk';
import type { Phone } from '../phone/phone';
import { INSETS } from './safe-area';
import { TIME, useClock } from './use-clock';

export function StatusBar({ phone, children }: { phone: Phone; children: ReactNode }): ReactNode {
  const { now, format } = useClock(phone);
  const { airplaneMode } = useSnapshot(phone.network.state);
  const { backgroundUpdates } = useSnapshot(phone.location.state);
  return (
    <aside
      aria-label="Status bar"
      className={isFramed() ? 'status-bar framed' : 'status-bar'}
      style={{ height: INSETS.top }}
    >
      {format(now, TIME)}
      <span className="row">
        {backgroundUpdates && <Navigation size={13} />}
        {airplaneMode ? <Plane size={16} /> : <Wifi size={16} />}
        <BatteryFull size={20} />
        {children}
      </span>
    </aside>
  );
}
