import { randomInt, randomUUID } from 'node:crypto';

import axios from 'axios';

import { createApiClient, type ApiClient } from '../../src/services/api/client';
import type { Schemas } from '../../src/services/api/types';
import { fetchTestCredential } from '../testLogins/testIdentity';
import type { DevServer } from './devServer';
import { readSampleImage } from './sampleImage';

export interface TestUser {
  id: string;
  /** The identity provider's subject, with which the app signs in as this user. */
  subject: string;
  token: string;
  api: ApiClient;
}

interface DoctorOptions {
  status?: Schemas['DoctorStatus'];
  credentials?: Partial<Schemas['CredentialsRequest']>;
  availability?: Schemas['AvailabilityRequest'];
}

const DAILY_AVAILABILITY: Schemas['AvailabilityRequest'] = {
  slot_minutes: 30,
  windows: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    start_time: '14:00',
    end_time: '20:00',
  })),
};

/** Signs in as `subject`. Without one, creates a user who has not chosen a role. */
export async function signIn(
  server: DevServer,
  subject: string = randomUUID(),
): Promise<TestUser> {
  const { idToken } = await fetchTestCredential(server.url, subject);
  const { session_token: token, user } = await createApiClient({
    baseUrl: server.url,
  }).post('/auth/google', { body: { id_token: idToken } });
  const api = createApiClient({ baseUrl: server.url, token });
  return { id: user.id, subject, token, api };
}

export async function createUser(
  server: DevServer,
  role: Schemas['Role'],
): Promise<TestUser> {
  const user = await signIn(server);
  await user.api.patch('/me', { body: { role } });
  return user;
}

export async function createStaff(server: DevServer): Promise<TestUser> {
  const staff = await signIn(server);
  await axios.post(`${server.url}/dev/staff`, { user_id: staff.id });
  return staff;
}

export async function createPatient(
  server: DevServer,
  profile: Partial<Schemas['PatientProfileRequest']> = {},
): Promise<TestUser> {
  const patient = await createUser(server, 'patient');
  await patient.api.put('/me/patient-profile', {
    body: {
      full_name: 'Omar Fathy',
      birth_date: '1974-05-12',
      sex: 'male',
      phone: '01012345678',
      has_consented: true,
      ...profile,
    },
  });
  return patient;
}

/** By default a verified doctor with 30-minute slots from 14:00 to 20:00 every day. */
export async function createDoctor(
  server: DevServer,
  options: DoctorOptions = {},
): Promise<TestUser> {
  const { status = 'verified', availability = DAILY_AVAILABILITY } = options;
  const doctor = await createUser(server, 'doctor');
  if (status === 'draft') {
    return doctor;
  }

  await submitCredentials(doctor, options.credentials);
  if (status === 'pending_review') {
    return doctor;
  }

  const staff = await createStaff(server);
  const path = { id: doctor.id };
  if (status === 'rejected') {
    const body = { reason: 'The license photo is not readable.' };
    await staff.api.post('/staff/doctors/{id}/reject', { path, body });
    return doctor;
  }

  await staff.api.post('/staff/doctors/{id}/approve', { path, body: {} });
  await doctor.api.put('/me/availability', { body: availability });
  return doctor;
}

export async function uploadSampleImage(
  user: TestUser,
  purpose: Schemas['UploadPurpose'],
  image: ArrayBuffer = readSampleImage(),
): Promise<string> {
  const upload = await user.api.post('/uploads', {
    query: { purpose },
    headers: { 'Content-Type': 'image/jpeg' },
    body: image,
  });
  return upload.path;
}

async function submitCredentials(
  doctor: TestUser,
  credentials: DoctorOptions['credentials'],
): Promise<void> {
  const { items: specialties } = await doctor.api.get('/specialties');
  const cardiology = specialties.find(({ slug }) => slug === 'cardiology');
  if (!cardiology) {
    throw new Error('GET /specialties has no item with slug "cardiology"');
  }

  await doctor.api.put('/me/credentials', {
    body: {
      full_name_ar: 'منى حسن',
      full_name_en: 'Mona Hassan',
      sex: 'female',
      specialty_id: cardiology.id,
      syndicate_no: String(randomInt(100_000, 100_000_000)),
      license_image_path: await uploadSampleImage(doctor, 'license'),
      years_experience: 14,
      fee_egp: 450,
      bio_ar: 'استشارية ضغط الدم واضطراب ضربات القلب والمتابعة بعد الدعامات.',
      bio_en:
        'Consultant in high blood pressure, heart rhythm and follow-up after stents.',
      languages: ['ar', 'en'],
      ...credentials,
    },
  });
}
