// The system also runs this file to deliver a fix or to draw a widget, so it imports no screen.
import { registerRootComponent } from 'expo';
import { defineLocationTask } from './src/adapters/location';
import { registerWidgets } from './src/adapters/widgets';
import { createPhone } from './src/phone';
import { createRoot } from './src/root';

const phone = createPhone(registerWidgets());

defineLocationTask(phone.wake);
registerRootComponent(createRoot(phone));
