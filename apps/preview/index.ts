import '@expo/metro-runtime';
import 'expo';
import './src/controls.css';
import './src/desk/desk.css';
import './src/panel/home-screen.css';
import './src/panel/panel.css';
import './src/photos/photos.css';
import './src/system/system.css';
import { needsDesk, showDesk } from './src/desk/desk';

// The desk holds this same page in a phone-sized frame, so only that copy loads the app.
if (needsDesk()) void showDesk();
else void import('./src/start-phone').then(({ startPhone }) => startPhone());
