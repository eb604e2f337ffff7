import { appointments } from './appointments';
import { auth } from './auth';
import { booking } from './booking';
import { call } from './call';
import { common } from './common';
import { doctorProfile } from './doctorProfile';
import { doctors } from './doctors';
import { errors } from './errors';
import { messages } from './messages';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { payment } from './payment';
import { record } from './record';
import { schedule } from './schedule';
import { settings } from './settings';
import { staff } from './staff';

export const en = {
  appointments,
  auth,
  booking,
  call,
  common,
  doctorProfile,
  doctors,
  errors,
  messages,
  navigation,
  notifications,
  payment,
  record,
  schedule,
  settings,
  staff,
};
