// The entry point of debug builds: the real services, plus test logins.
import { createNativeServices } from '../../src/native/createNativeServices';
import { registerApp } from '../../src/native/registerApp';
import { AppWithTestLogins } from '../testLogins/AppWithTestLogins';

registerApp(AppWithTestLogins, createNativeServices());
