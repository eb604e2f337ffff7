package patient

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/encryption"
)

const tableName = "patient_profiles"

var (
	fullNameColumn  = encryption.Column{Table: tableName, Name: "full_name"}
	birthDateColumn = encryption.Column{Table: tableName, Name: "birth_date"}
	sexColumn       = encryption.Column{Table: tableName, Name: "sex"}
	phoneColumn     = encryption.Column{Table: tableName, Name: "phone"}
)

type profileRow struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	FullName       encryption.Ciphertext
	BirthDate      encryption.Ciphertext
	Sex            encryption.Ciphertext
	Phone          encryption.Ciphertext
	ConsentVersion string
	ConsentedAt    time.Time
}

func (profileRow) TableName() string { return tableName }

func (s *Service) encryptProfile(profile Profile) profileRow {
	userID := profile.UserID
	return profileRow{
		UserID:         userID,
		FullName:       s.keyring.EncryptString(fullNameColumn, userID, profile.FullName),
		BirthDate:      s.keyring.EncryptString(birthDateColumn, userID, profile.BirthDate.Format(time.DateOnly)),
		Sex:            s.keyring.EncryptString(sexColumn, userID, string(profile.Sex)),
		Phone:          s.keyring.EncryptString(phoneColumn, userID, profile.Phone),
		ConsentVersion: profile.ConsentVersion,
		ConsentedAt:    profile.ConsentedAt,
	}
}

func (s *Service) decryptProfile(row profileRow) (Profile, error) {
	fullName, fullNameErr := s.keyring.DecryptString(fullNameColumn, row.UserID, row.FullName)
	birthDateText, birthDateErr := s.keyring.DecryptString(birthDateColumn, row.UserID, row.BirthDate)
	sex, sexErr := s.keyring.DecryptString(sexColumn, row.UserID, row.Sex)
	phone, phoneErr := s.keyring.DecryptString(phoneColumn, row.UserID, row.Phone)
	if err := errors.Join(fullNameErr, birthDateErr, sexErr, phoneErr); err != nil {
		return Profile{}, err
	}
	birthDate, err := time.Parse(time.DateOnly, birthDateText)
	if err != nil {
		// The parser's error quotes the date, so it is not wrapped.
		return Profile{}, fmt.Errorf("birth_date of patient %s is not a date", row.UserID)
	}
	return Profile{
		UserID:         row.UserID,
		FullName:       fullName,
		BirthDate:      birthDate,
		Sex:            api.Sex(sex),
		Phone:          phone,
		ConsentVersion: row.ConsentVersion,
		ConsentedAt:    row.ConsentedAt,
	}, nil
}
