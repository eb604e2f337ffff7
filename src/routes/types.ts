import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PatientTabParamList = {
  Doctors: undefined;
  Appointments: undefined;
  Messages: undefined;
  Record: undefined;
  Settings: undefined;
};

export type DoctorTabParamList = {
  Schedule: undefined;
  Messages: undefined;
  DoctorProfile: undefined;
};

export type SlotSelection = { doctorId: string; startsAt: string };

/** Every stack route. Each role's navigator registers only the routes of that role. */
export type RootStackParamList = {
  Welcome: undefined;
  RoleChoice: undefined;

  Settings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;

  Thread: { threadId: string } | { participantId: string };
  PreCall: { appointmentId?: string } | undefined;
  Call: {
    appointmentId: string;
    audioOnly: boolean;
    isMuted?: boolean;
    isCameraOff?: boolean;
    cameraFacing?: 'front' | 'back';
  };
  Outcome: { outcomeId: string };

  PatientTabs: NavigatorScreenParams<PatientTabParamList> | undefined;
  PatientProfile: { booking?: SlotSelection } | undefined;
  DoctorDetail: { doctorId: string };
  ConfirmBooking: SlotSelection;
  Payment: { appointmentId: string };
  AppointmentDetail: { appointmentId: string };
  Reschedule: { appointmentId: string };
  CareTeam: undefined;

  DoctorTabs: NavigatorScreenParams<DoctorTabParamList> | undefined;
  Visit: { appointmentId: string };
  OutcomeEditor: { appointmentId: string; correctsOutcomeId?: string };
  OutcomePreview: { outcomeId: string };
  Credentials: undefined;
  EditDoctorProfile: undefined;
  DoctorProfilePreview: undefined;
  Availability: undefined;
  TimeOff: undefined;

  StaffHome: undefined;
  VerificationQueue: undefined;
  DoctorReview: { doctorId: string };
  PaymentQueue: undefined;
  PaymentReview: { paymentId: string };
  RefundQueue: undefined;
  RefundReview: { refundId: string };
  ReassignQueue: undefined;
  StaffAppointment: { appointmentId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type PatientTabScreenProps<Name extends keyof PatientTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<PatientTabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;
