package verification

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/normalize"
)

var (
	syndicateNumberPattern = regexp.MustCompile(`^[0-9]{1,8}$`)
	// titlePattern matches leading titles, such as "دكتور/" and "Prof. Dr.". The app adds its own.
	titlePattern = regexp.MustCompile(`(?i)^((dr|doctor|prof|professor|([أا][ .]*)?د|(ال)?دكتور[ةه]?|(ال)?[أا]ستاذ[ةه]?)[ ./\\:]+)+`)
)

// credentials is everything that a doctor has saved.
type credentials struct {
	// submitted has the status draft, and no values, before the first submission.
	submitted doctor.Doctor
	// draft holds edits that are not submitted yet, or is nil.
	draft *api.CredentialsDraft
}

func loadCredentials(tx *database.Tx, doctorID uuid.UUID) (credentials, error) {
	submitted, err := doctor.Get(tx, doctorID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		submitted = doctor.Doctor{UserID: doctorID, Status: api.DoctorStatusDraft, SlotMinutes: doctor.DefaultSlotMinutes}
	} else if err != nil {
		return credentials{}, err
	}
	draft, err := doctor.FindDraft(tx, doctorID)
	return credentials{submitted: submitted, draft: draft}, err
}

// getSubmittedValues returns what staff review and patients see.
func (c credentials) getSubmittedValues() api.CredentialsDraft {
	row := c.submitted
	if row.Status == api.DoctorStatusDraft {
		return api.CredentialsDraft{}
	}
	return api.CredentialsDraft{
		FullNameAr:       &row.FullNameAr,
		FullNameEn:       &row.FullNameEn,
		Sex:              &row.Sex,
		SpecialtyID:      &row.SpecialtyID,
		SyndicateNo:      &row.SyndicateNo,
		LicenseImagePath: &row.LicenseImagePath,
		PhotoPath:        row.PhotoPath,
		YearsExperience:  &row.YearsExperience,
		FeeEgp:           &row.FeeEGP,
		BioAr:            &row.BioAr,
		BioEn:            &row.BioEn,
		Languages:        new(row.GetLanguages()),
	}
}

// getLatestValues returns what the doctor's own form shows.
func (c credentials) getLatestValues() api.CredentialsDraft {
	if c.draft != nil {
		return *c.draft
	}
	return c.getSubmittedValues()
}

func (c credentials) listImagePaths() []string {
	submitted, latest := c.getSubmittedValues(), c.getLatestValues()
	var paths []string
	for _, path := range []*string{submitted.LicenseImagePath, submitted.PhotoPath, latest.LicenseImagePath, latest.PhotoPath} {
		if path != nil && !slices.Contains(paths, *path) {
			paths = append(paths, *path)
		}
	}
	return paths
}

func (c credentials) toAPI() api.Credentials {
	values := c.getLatestValues()
	description := api.Credentials{
		Status:           c.submitted.Status,
		SlotMinutes:      c.submitted.SlotMinutes,
		RejectReason:     c.submitted.RejectReason,
		IsRevoked:        c.submitted.IsRevoked,
		FullNameAr:       values.FullNameAr,
		FullNameEn:       values.FullNameEn,
		Sex:              values.Sex,
		SpecialtyID:      values.SpecialtyID,
		SyndicateNo:      values.SyndicateNo,
		LicenseImagePath: values.LicenseImagePath,
		PhotoPath:        values.PhotoPath,
		YearsExperience:  values.YearsExperience,
		FeeEgp:           values.FeeEgp,
		BioAr:            values.BioAr,
		BioEn:            values.BioEn,
		Languages:        values.Languages,
	}
	if c.submitted.Status != api.DoctorStatusDraft {
		description.SubmittedAt = &c.submitted.SubmittedAt
	}
	return description
}

// reviewedFields are the values that staff check against the license.
type reviewedFields struct {
	fullNameAr, fullNameEn, syndicateNo, licenseImagePath string
	specialtyID                                           int
}

func getReviewedFields(row doctor.Doctor) reviewedFields {
	return reviewedFields{row.FullNameAr, row.FullNameEn, row.SyndicateNo, row.LicenseImagePath, row.SpecialtyID}
}

// applyRequest returns row with the normalized values of request.
func applyRequest(row doctor.Doctor, request api.CredentialsRequest) doctor.Doctor {
	row.FullNameAr = normalizeName(request.FullNameAr)
	row.FullNameEn = normalizeName(request.FullNameEn)
	row.Sex = request.Sex
	row.SpecialtyID = request.SpecialtyID
	row.SyndicateNo = normalizeSyndicateNumber(request.SyndicateNo)
	row.LicenseImagePath = normalize.Line(request.LicenseImagePath)
	row.PhotoPath = normalizeOptional(request.PhotoPath, normalize.Line)
	row.YearsExperience = request.YearsExperience
	row.FeeEGP = request.FeeEgp
	row.BioAr = normalize.Multiline(request.BioAr)
	row.BioEn = normalize.Multiline(request.BioEn)
	row.Languages = nil
	for _, language := range request.Languages {
		if !slices.Contains(row.Languages, string(language)) {
			row.Languages = append(row.Languages, string(language))
		}
	}
	return row
}

// validateCredentials checks what the API schema cannot: the values after normalization.
func validateCredentials(tx *database.Tx, row doctor.Doctor) error {
	fields := apperror.Fields{}
	if !syndicateNumberPattern.MatchString(row.SyndicateNo) {
		fields["syndicate_no"] = api.FieldErrorCodeInvalid
	}
	for field, name := range map[string]string{"full_name_ar": row.FullNameAr, "full_name_en": row.FullNameEn} {
		if !strings.ContainsFunc(name, unicode.IsLetter) {
			fields[field] = api.FieldErrorCodeInvalid
		}
	}
	for field, value := range map[string]string{
		"full_name_ar":       row.FullNameAr,
		"full_name_en":       row.FullNameEn,
		"syndicate_no":       row.SyndicateNo,
		"license_image_path": row.LicenseImagePath,
		"bio_ar":             row.BioAr,
		"bio_en":             row.BioEn,
	} {
		if value == "" {
			fields[field] = api.FieldErrorCodeRequired
		}
	}
	if _, err := doctor.GetSpecialty(tx, row.SpecialtyID); apperror.HasCode(err, api.ErrorCodeNotFound) {
		fields["specialty_id"] = api.FieldErrorCodeInvalid
	} else if err != nil {
		return err
	}
	return fields.Err()
}

func normalizeDraft(draft api.CredentialsDraft) api.CredentialsDraft {
	draft.FullNameAr = normalizeOptional(draft.FullNameAr, normalizeName)
	draft.FullNameEn = normalizeOptional(draft.FullNameEn, normalizeName)
	draft.SyndicateNo = normalizeOptional(draft.SyndicateNo, normalizeSyndicateNumber)
	draft.LicenseImagePath = normalizeOptional(draft.LicenseImagePath, normalize.Line)
	draft.PhotoPath = normalizeOptional(draft.PhotoPath, normalize.Line)
	draft.BioAr = normalizeOptional(draft.BioAr, normalize.Multiline)
	draft.BioEn = normalizeOptional(draft.BioEn, normalize.Multiline)
	return draft
}

// normalizeOptional returns nil when text is nil or normalizes to nothing.
func normalizeOptional(text *string, normalizeText func(string) string) *string {
	if text == nil {
		return nil
	}
	if normalized := normalizeText(*text); normalized != "" {
		return &normalized
	}
	return nil
}

func normalizeName(name string) string {
	return titlePattern.ReplaceAllString(normalize.Line(name), "")
}

func normalizeSyndicateNumber(number string) string {
	return strings.ReplaceAll(normalize.Digits(normalize.Line(number)), " ", "")
}
