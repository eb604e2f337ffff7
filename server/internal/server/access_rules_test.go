package server_test

import (
	"bytes"
	"net/url"
	"slices"
	"testing"
	"time"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func listEventRules(h *servertest.History, client *servertest.Client) []accessRule {
	// An outsider presents the patient's connection.
	access, isParticipant := h.Calls[client.UserID]
	if !isParticipant {
		access = h.Calls[h.Patient.UserID]
	}
	threadID := h.Message.ThreadID
	return []accessRule{
		{"thread:join", thePair, nil, api.ThreadJoinRequest{ThreadID: threadID}},
		{"message:send", thePair, nil, servertest.NewMessageRequest(threadID, "Hello")},
		{"message:read", thePair, nil, api.MessageReadRequest{ThreadID: threadID, SequenceNumber: 1}},
		// It clears the sender's own socket only.
		{"thread:leave", anyUser, nil, api.ThreadJoinRequest{ThreadID: threadID}},
		{"call:update", thePair, nil, api.CallUpdate{
			CallChannel: access.CallChannel, ConnectionID: access.ConnectionID,
			MediaState: api.CallMediaState{VideoState: api.CallVideoStateActive},
		}},
		{"call:signal", thePair, nil, api.CallSignal{
			CallChannel: access.CallChannel, ConnectionID: access.ConnectionID, RecipientConnectionID: access.ConnectionID,
			Type: api.CallSignalTypeCandidate, Candidate: &api.CallCandidate{Candidate: "candidate:1"},
		}},
		{"call:leave", thePair | revokedDoctor, nil, api.CallConnection{CallChannel: access.CallChannel, ConnectionID: access.ConnectionID}},
	}
}

// listOperationRules returns the rules in an order in which none removes what a later one needs.
func listOperationRules(t *testing.T, s *servertest.Server, h *servertest.History, client *servertest.Client) []accessRule {
	return slices.Concat(
		listAccountRules(t, s),
		listRecordRules(h),
		listMessageRules(h, client),
		listAppointmentRules(h),
		listStaffRules(s, h),
		listDoctorRules(s, h, client),
		[]accessRule{{"DELETE /me", anyUser, nil, nil}},
	)
}

func listAccountRules(t *testing.T, s *servertest.Server) []accessRule {
	return []accessRule{
		{"GET /healthz", anyone, nil, nil},
		{"GET /readyz", anyone, nil, nil},
		{"GET /privacy", anyone, nil, nil},
		{"GET /account-deletion", anyone, nil, nil},
		{"POST /auth/google", anyone, nil, api.GoogleSignInRequest{IDToken: s.Identity.IssueGoogleToken("visitor")}},
		{"POST /auth/apple", anyone, nil, s.Identity.IssueAppleCredential("visitor", identityfake.AppleBundleID)},
		{"POST /auth/sign-out", anyUser, nil, nil},
		{"GET /me", anyUser, nil, nil},
		{"PATCH /me", anyUser, nil, api.UserUpdate{Locale: new(api.LocaleEn)}},
		{"GET /me/patient-profile", anyPatient, nil, nil},
		{"GET /me/export", anyPatient, nil, nil},
		{"PUT /me/patient-profile", anyPatient, nil, servertest.NewProfileRequest()},
		{"GET /me/deletion-preview", anyUser, nil, nil},
		{"POST /uploads", anyUser, nil, bytes.NewReader(servertest.NewJPEG(t, 16, 16))},
		{"GET /connection-check", anyUser, nil, nil},
		{"GET /notifications", anyUser, nil, nil},
		{"POST /notifications/read", anyUser, nil, api.NotificationReadRequest{}},
		{"PUT /me/push-token", anyUser, nil, api.PushTokenRequest{Token: "token"}},
		{"DELETE /me/push-token", anyUser, nil, nil},
	}
}

func listDoctorRules(s *servertest.Server, h *servertest.History, client *servertest.Client) []accessRule {
	// The license must be the caller's own upload, and a signed-out caller has none.
	licenseOwner := client
	if client.Token == "" {
		licenseOwner = h.Doctor
	}
	listedID, pendingID := h.ProposedDoctor.UserID, s.NewPendingDoctor().UserID
	availability := servertest.NewDailyAvailability("09:00", "21:00")
	return []accessRule{
		{"GET /specialties", anyUser, nil, nil},
		{"GET /doctors", anyUser, nil, nil},
		{"GET /doctors/{id}", anyUser, listedID, nil},
		{"GET /doctors/{id}", 0, pendingID, nil},
		{"GET /doctors/{id}/slots", anyUser, listedID, nil},
		{"GET /doctors/{id}/slots", 0, pendingID, nil},
		{"GET /doctors/{id}/photo", anyUser, h.Doctor.UserID, nil},
		{"GET /doctors/{id}/license", theirDoctor | revokedDoctor | staffMember, h.Doctor.UserID, nil},
		{"GET /me/credentials", anyDoctor, nil, nil},
		{"PUT /me/credentials", anyDoctor, nil, licenseOwner.NewCredentialsRequest()},
		{"PUT /me/credentials/draft", anyDoctor, nil, api.CredentialsDraft{}},
		{"GET /me/availability", anyDoctor, nil, nil},
		{"PUT /me/availability", anyDoctor, nil, availability},
		{"POST /me/availability/preview", anyDoctor, nil, availability},
		{"GET /me/schedule-counts", anyDoctor, nil, nil},
	}
}

func listRecordRules(h *servertest.History) []accessRule {
	return []accessRule{
		{"GET /outcomes", thePair, nil, url.Values{"patient_id": {h.Patient.UserID.String()}}},
		{"GET /outcomes/{id}", thePair, h.Outcome.ID, nil},
		{"GET /outcomes/{id}", theirDoctor, h.Draft.ID, nil},
		{"GET /appointments/{id}/outcomes", thePair, h.Completed.ID, nil},
		{"GET /appointments/{id}/outcomes", thePair, h.Running.ID, nil},
		{"POST /appointments/{id}/outcomes", theirDoctor, h.Running.ID, servertest.NewOutcomeRequest()},
		{"POST /outcomes/{id}/sign", theirDoctor, h.Draft.ID, nil},
		{"DELETE /outcomes/{id}", theirDoctor, h.Draft.ID, nil},
		{"GET /care-team", anyPatient, nil, nil},
		{"DELETE /care-team/{doctor_id}", thePatient, h.Doctor.UserID, nil},
		{"PUT /care-team/{doctor_id}", thePatient, h.Doctor.UserID, nil},
	}
}

func listMessageRules(h *servertest.History, client *servertest.Client) []accessRule {
	participantID := h.Patient.UserID
	if client == h.Patient {
		participantID = h.Doctor.UserID
	}
	return []accessRule{
		{"GET /threads", anyUser, nil, nil},
		{"POST /threads", thePair, nil, api.ThreadRequest{ParticipantID: participantID}},
		{"GET /threads/{id}/messages", thePair, h.Message.ThreadID, nil},
		{"GET /messages/{id}/attachment", thePair, h.Message.ID, nil},
	}
}

func listAppointmentRules(h *servertest.History) []accessRule {
	freeStart := servertest.GetWeekTime(time.Friday, 10, 0)
	return []accessRule{
		{"GET /appointments", anyUser, nil, nil},
		{"POST /appointments", anyPatient, nil, servertest.NewAppointmentRequest(h.ProposedDoctor, freeStart)},
		{"GET /appointments/{id}", thePair | revokedDoctor, h.Confirmed.ID, nil},
		{"POST /appointments/{id}/join", thePair, h.Running.ID, nil},
		{"POST /appointments/{id}/no-show", theirDoctor, h.Running.ID, nil},
		{"POST /appointments/{id}/complete", theirDoctor, h.Running.ID, nil},
		{"POST /reassignments/{id}/decline", thePatient, h.Reassignment.ID, nil},
		{"POST /reassignments/{id}/accept", thePatient, h.Reassignment.ID, nil},
		{"POST /appointments/{id}/absence", theirDoctor, h.Confirmed.ID, nil},
		{"POST /appointments/{id}/reschedule", thePatient, h.Confirmed.ID, api.RescheduleRequest{StartsAt: freeStart.Add(time.Hour)}},
		{"POST /appointments/{id}/cancel", thePatient, h.Confirmed.ID, nil},
		{"GET /payment-instructions", anyUser, nil, nil},
		{"POST /appointments/{id}/payments", thePatient, h.Submitted.ID, h.Patient.NewPaymentRequest()},
		{"GET /payments/{id}/proof", thePatient | staffMember, h.Submitted.Payment.ID, nil},
		{"PUT /me/refund-destination", anyPatient, nil, api.RefundDestination{Method: api.TransferMethodInstapay, Address: "me@instapay"}},
	}
}

func listStaffRules(s *servertest.Server, h *servertest.History) []accessRule {
	pendingID, paymentID := s.NewPendingDoctor().UserID, h.Submitted.Payment.ID
	reason := api.ReasonRequest{Reason: "Reason"}
	return []accessRule{
		{"GET /staff/summary", staffMember, nil, nil},
		{"GET /staff/doctors", staffMember, nil, nil},
		{"GET /staff/doctors/{id}", staffMember, pendingID, nil},
		{"POST /staff/doctors/{id}/approve", staffMember, pendingID, api.ApprovalRequest{}},
		{"POST /staff/doctors/{id}/reject", staffMember, pendingID, reason},
		{"POST /staff/doctors/{id}/revoke", staffMember, pendingID, reason},
		{"GET /staff/payments", staffMember, nil, nil},
		{"GET /staff/payments/{id}", staffMember, paymentID, nil},
		{"POST /staff/payments/{id}/confirm", staffMember, paymentID, nil},
		{"POST /staff/payments/{id}/reject", staffMember, paymentID, reason},
		{"GET /staff/refunds", staffMember, nil, nil},
		{"POST /staff/refunds", staffMember, nil, api.RefundRequest{PaymentID: paymentID, AmountEgp: 1, Reason: "Reason"}},
		{"GET /staff/refunds/{id}", staffMember, h.Refund.ID, nil},
		{"POST /staff/refunds/{id}/mark-sent", staffMember, h.Refund.ID, nil},
		{"GET /staff/appointments", staffMember, nil, nil},
		{"GET /staff/appointments/{id}", staffMember, h.Confirmed.ID, nil},
		{"GET /staff/appointments/{id}/candidates", staffMember, h.Confirmed.ID, nil},
		{"POST /staff/reassignments", staffMember, nil, api.ReassignmentRequest{AppointmentID: h.Confirmed.ID, ToDoctorID: h.ProposedDoctor.UserID}},
	}
}
