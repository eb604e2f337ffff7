import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/native/registerApp';

registerApp(App, createNativeServices());
