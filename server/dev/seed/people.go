package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"golang.org/x/sync/errgroup"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/doctor"
)

const (
	staffSubject       = "staff-1"
	concurrentSignUps  = 4
	sampleRejectReason = "صورة الترخيص غير واضحة. صوّره مرة أخرى بحيث يظهر رقم القيد كاملًا."
)

//go:embed sample_doctors.json
var sampleDoctorsJSON []byte

type sampleDoctor struct {
	api.CredentialsRequest
	Subject       string           `json:"subject"`
	Status        api.DoctorStatus `json:"status"`
	SpecialtySlug string           `json:"specialty"`
	// Schedule is a key of sampleSchedules. Any other value means no availability.
	Schedule    string          `json:"schedule"`
	SlotMinutes api.SlotMinutes `json:"slot_minutes"`
}

var (
	everyDay = []int{0, 1, 2, 3, 4, 5, 6}
	workDays = []int{6, 0, 1, 2, 3, 4}
)

var sampleSchedules = map[string][]api.AvailabilityWindow{
	"daytime":   slices.Concat(buildWindows(everyDay, "10:00", "16:00"), buildWindows(everyDay, "19:00", "22:00")),
	"split":     slices.Concat(buildWindows(workDays, "09:00", "12:00"), buildWindows(everyDay, "18:00", "21:00")),
	"morning":   buildWindows(workDays, "08:30", "12:30"),
	"afternoon": buildWindows(workDays, "13:00", "17:30"),
	"evening":   buildWindows(everyDay, "17:00", "22:00"),
	"night":     buildWindows(everyDay, "21:00", "01:00"),
	"alternate": buildWindows([]int{0, 2, 4}, "16:00", "20:00"),
	"weekend":   buildWindows([]int{5, 6}, "14:00", "19:00"),
}

type samplePatient struct {
	subject, fullName, birthDate string
	sex                          api.Sex
}

// patient-2 has no appointments, which shows the empty states.
var samplePatients = []samplePatient{
	{"patient-1", "سارة محمود", "1991-04-17", api.SexFemale},
	{"patient-2", "Omar Farouk", "1987-11-02", api.SexMale},
	{"patient-3", "محمود عبد الفتاح", "1964-02-23", api.SexMale},
	{"patient-4", "نادية سليمان", "1972-08-09", api.SexFemale},
	{"patient-5", "زياد الشافعي", "1999-06-30", api.SexMale},
	{"patient-6", "مارينا عاطف", "1983-12-14", api.SexFemale},
}

func buildWindows(weekdays []int, startTime, endTime string) []api.AvailabilityWindow {
	windows := make([]api.AvailabilityWindow, len(weekdays))
	for index, weekday := range weekdays {
		windows[index] = api.AvailabilityWindow{Weekday: weekday, StartTime: startTime, EndTime: endTime}
	}
	return windows
}

func (s *seeder) createPeople(ctx context.Context) error {
	var doctors []sampleDoctor
	if err := json.Unmarshal(sampleDoctorsJSON, &doctors); err != nil {
		return fmt.Errorf("parse sample_doctors.json: %w", err)
	}
	specialties, err := doctor.ListSpecialties(s.services.DB.Autocommit(ctx))
	if err != nil {
		return err
	}
	s.clock.Set(s.now.Add(-day))
	staffID, err := s.createUser(ctx, staffSubject, auth.RoleNone)
	if err != nil {
		return err
	}
	if err := auth.SetStaff(s.services.DB.Autocommit(ctx), staffID, true); err != nil {
		return err
	}

	var group errgroup.Group
	group.SetLimit(concurrentSignUps)
	for index, sample := range samplePatients {
		group.Go(func() error { return s.createPatient(ctx, sample, fmt.Sprintf("0100000000%d", index+1)) })
	}
	for _, sample := range doctors {
		specialty := specialties[slices.IndexFunc(specialties, func(specialty doctor.Specialty) bool { return specialty.Slug == sample.SpecialtySlug })]
		group.Go(func() error { return s.createDoctor(ctx, sample, specialty) })
	}
	return group.Wait()
}

func (s *seeder) createUser(ctx context.Context, subject string, role auth.Role) (uuid.UUID, error) {
	user, err := auth.FindOrCreateUser(s.services.DB.Autocommit(ctx), auth.ProviderGoogle, subject, nil)
	if err != nil {
		return uuid.Nil, err
	}
	s.mutex.Lock()
	s.userIDs[subject] = user.ID
	s.mutex.Unlock()
	_, err = s.services.Auth.UpdateUser(ctx, user.ID, api.UserUpdate{Role: &role})
	return user.ID, err
}

func (s *seeder) createPatient(ctx context.Context, sample samplePatient, phone string) error {
	birthDate, err := time.Parse(time.DateOnly, sample.birthDate)
	if err != nil {
		return fmt.Errorf("parse birth date of %s: %w", sample.subject, err)
	}
	userID, err := s.createUser(ctx, sample.subject, auth.RolePatient)
	if err != nil {
		return err
	}
	_, err = s.services.Patients.Save(ctx, userID, api.PatientProfileRequest{
		FullName:     sample.fullName,
		BirthDate:    openapitypes.Date{Time: birthDate},
		Sex:          sample.sex,
		Phone:        phone,
		HasConsented: new(true),
	})
	return err
}

func (s *seeder) createDoctor(ctx context.Context, sample sampleDoctor, specialty doctor.Specialty) error {
	userID, err := s.createUser(ctx, sample.Subject, auth.RoleDoctor)
	if err != nil {
		return err
	}
	sample.SpecialtyID = specialty.ID
	sample.LicenseImagePath, err = s.uploadDocument(ctx, userID, api.UploadPurposeLicense, document{
		color:    licenseColor,
		title:    "License to practise medicine",
		headline: sample.FullNameEn,
		rows:     []documentRow{{"Syndicate no.", sample.SyndicateNo}, {"Specialty", specialty.NameEn}},
	})
	if err != nil {
		return err
	}
	if _, err := s.services.Verification.Submit(ctx, userID, sample.CredentialsRequest); err != nil {
		return err
	}
	if windows, found := sampleSchedules[sample.Schedule]; found {
		request := api.AvailabilityRequest{SlotMinutes: sample.SlotMinutes, Windows: windows}
		if _, err := s.services.Bookings.SaveAvailability(ctx, userID, request); err != nil {
			return err
		}
	}
	if sample.Status == api.DoctorStatusVerified {
		_, err = s.services.Verification.Approve(ctx, s.getUserID(staffSubject), userID, nil)
	}
	if sample.Status == api.DoctorStatusRejected {
		_, err = s.services.Verification.Reject(ctx, s.getUserID(staffSubject), userID, sampleRejectReason)
	}
	return err
}
