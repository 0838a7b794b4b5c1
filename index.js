import './src/Platform/noEval.js';
import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { push } from './src/Platform/push';

push.acceptInBackground();
registerRootComponent(App);
