// Expo compiles this file alone. The loader lets it import the rest of our TypeScript.
import 'tsx/cjs';

export { createConfig as default } from './config/create-config';
