package directory_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

// The clock starts on a Sunday at 09:00, so the first bookable start is 11:00.
const (
	sunday = 0
	monday = 1
)

func listDoctors(client *servertest.Client, query string) []api.DoctorListItem {
	var items []api.DoctorListItem
	for cursor := ""; ; {
		page := servertest.Decode[api.DoctorList](client.Get("/doctors?" + query + cursor))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		cursor = "&cursor=" + *page.NextCursor
	}
}

func listDoctorIDs(client *servertest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range listDoctors(client, query) {
		ids = append(ids, item.ID)
	}
	return ids
}

func newDoctorWithWindow(s *servertest.Server, weekday int, startTime, endTime string) *servertest.Client {
	doctor := s.NewVerifiedDoctor()
	windows := []api.AvailabilityWindow{{Weekday: weekday, StartTime: startTime, EndTime: endTime}}
	doctor.Put("/me/availability", api.AvailabilityRequest{SlotMinutes: 30, Windows: windows}).RequireStatus(http.StatusOK)
	return doctor
}

func formatNextStarts(item api.DoctorListItem) []string {
	var starts []string
	for _, slot := range item.NextSlots {
		starts = append(starts, slot.StartsAt.Format("Mon 15:04"))
	}
	return starts
}

func TestUnverifiedDoctorHidden(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewPendingDoctor()
	verified := s.NewVerifiedDoctor()

	assert.Equal(t, []uuid.UUID{verified.UserID}, listDoctorIDs(s.NewPatient(), "specialty_id=3"))
}

func TestDoctorRevokedDuringAFilteredListIsHidden(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, patient := newDoctorWithWindow(s, sunday, "12:00", "13:00"), s.NewPatient()
	// The table lock stops the request between resolving its filter and reading the page.
	revocation := s.Autocommit().Begin()
	defer revocation.Rollback()
	require.NoError(t, revocation.Exec("LOCK TABLE doctor_free_slots").Error)
	var response *servertest.Response
	var request sync.WaitGroup
	request.Go(func() { response = patient.Get("/doctors?max_fee_egp=100000") })
	s.WaitForBlockedStatements(1)

	require.NoError(t, revocation.Exec("UPDATE doctors SET status = 'rejected' WHERE user_id = ?", doctor.UserID).Error)
	require.NoError(t, revocation.Commit().Error)

	request.Wait()
	assert.Empty(t, servertest.Decode[api.DoctorList](response).Items)
}

func TestRevokedDoctorCannotBeListedOpenedOrBooked(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, patient := newDoctorWithWindow(s, sunday, "12:00", "13:00"), s.NewPatient()

	s.RevokeDoctor(doctor)

	assert.Empty(t, listDoctors(patient, ""))
	patient.Get("/doctors/" + doctor.UserID.String()).RequireStatus(http.StatusNotFound)
	patient.Get("/doctors/" + doctor.UserID.String() + "/slots").RequireStatus(http.StatusNotFound)
	request := api.AppointmentRequest{DoctorID: doctor.UserID, StartsAt: servertest.InitialTime.Add(3 * time.Hour), FeeEgp: 400}
	patient.Post("/appointments", request).RequireStatus(http.StatusNotFound)
}

func TestSpecialtiesAreListedInDisplayOrder(t *testing.T) {
	t.Parallel()
	specialties := servertest.Decode[api.SpecialtyList](servertest.New(t).NewPatient().Get("/specialties")).Items

	require.Len(t, specialties, 20)
	assert.Equal(t, api.Specialty{ID: 3, Slug: "cardiology", NameAr: "قلب وأوعية دموية", NameEn: "Cardiology"}, specialties[2])
}

func TestPagesRunByNextFreeSlotAndEndWithDoctorsWhoHaveNone(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	firstWithout, secondWithout := s.NewVerifiedDoctor(), s.NewVerifiedDoctor()
	later, sooner := newDoctorWithWindow(s, monday, "09:00", "10:00"), newDoctorWithWindow(s, sunday, "18:00", "19:00")

	expected := []uuid.UUID{sooner.UserID, later.UserID, firstWithout.UserID, secondWithout.UserID}
	assert.Equal(t, expected, listDoctorIDs(s.NewPatient(), "limit=1"))
}

func TestNextSlotsStartAtTheMinimumNotice(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	newDoctorWithWindow(s, sunday, "09:00", "17:00")

	assert.Equal(t, []string{"Sun 11:00", "Sun 11:30", "Sun 12:00"}, formatNextStarts(listDoctors(s.NewPatient(), "")[0]))
}

func TestNextSlotsShareOneDate(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	newDoctorWithWindow(s, sunday, "23:30", "02:00")

	assert.Equal(t, []string{"Sun 23:30"}, formatNextStarts(listDoctors(s.NewPatient(), "")[0]))
}

func TestBookedSlotLeavesTheCard(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, patient := newDoctorWithWindow(s, sunday, "12:00", "13:00"), s.NewPatient()

	request := api.AppointmentRequest{DoctorID: doctor.UserID, StartsAt: listDoctors(patient, "")[0].NextSlots[0].StartsAt, FeeEgp: 400}
	patient.Post("/appointments", request).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Sun 12:30"}, formatNextStarts(listDoctors(patient, "")[0]))
}

func TestAvailableTodayEndsAtCairoMidnight(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	today := newDoctorWithWindow(s, sunday, "23:30", "24:00")
	newDoctorWithWindow(s, monday, "00:00", "01:00")
	s.NewVerifiedDoctor()

	assert.Equal(t, []uuid.UUID{today.UserID}, listDoctorIDs(s.NewPatient(), "available_today=true"))
}

func TestEachFilterNarrowsTheList(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	newDoctorWithWindow(s, sunday, "12:00", "13:00")
	match := s.NewVerifiedDoctor(func(r *api.CredentialsRequest) {
		r.FullNameAr, r.FullNameEn = "مصطفى عبد الرحمن", "Mostafa Abdelrahman"
		r.Sex, r.SpecialtyID, r.FeeEgp, r.Languages = api.SexMale, servertest.DermatologyID, 250, []api.Language{api.LanguageFr}
	})
	patient := s.NewPatient()

	queries := []string{"specialty_id=4", "sex=male", "max_fee_egp=250", "language=fr", "sex=male&language=fr&query=skin"}
	for _, text := range []string{"مصطفي", "عبدالرحمن", "د/ مصطفى", "MOSTAFA", "جلديه", "دكتور الجلد", "حب الشباب", "مصطفى جلدية", "Dermatologist"} {
		queries = append(queries, "query="+url.QueryEscape(text))
	}
	for _, query := range queries {
		assert.Equal(t, []uuid.UUID{match.UserID}, listDoctorIDs(patient, query), query)
	}
}

func TestDoctorIsListedUnderAChangedSpecialty(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := newDoctorWithWindow(s, sunday, "12:00", "13:00")

	doctor.UpdateCredentials(func(r *api.CredentialsRequest) { r.SpecialtyID = servertest.DermatologyID }).RequireStatus(http.StatusOK)
	s.NewStaff().ApproveDoctor(doctor).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{doctor.UserID}, listDoctorIDs(s.NewPatient(), "specialty_id=4"))
}

func TestEachSpecialtyIsFoundByItsOwnNames(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	patient := s.NewPatient()

	for _, specialty := range servertest.Decode[api.SpecialtyList](patient.Get("/specialties")).Items {
		doctor := s.NewVerifiedDoctor(func(r *api.CredentialsRequest) { r.SpecialtyID = specialty.ID })
		assert.Contains(t, listDoctorIDs(patient, "query="+url.QueryEscape(specialty.NameAr)), doctor.UserID, specialty.Slug)
		assert.Contains(t, listDoctorIDs(patient, "query="+url.QueryEscape(specialty.NameEn)), doctor.UserID, specialty.Slug)
	}
}

func TestSearchNeedsEveryWordToMatch(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor()

	assert.Empty(t, listDoctors(s.NewPatient(), "query="+url.QueryEscape("ليلى جلدية")))
}

func TestSearchTreatsWildcardsAsPunctuation(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor()

	assert.Empty(t, listDoctors(s.NewPatient(), "query="+url.QueryEscape("%aila L_ila'\\")))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	servertest.New(t).NewPatient().Get("/doctors?cursor=abc").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}
