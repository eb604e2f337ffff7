// Package config reads the server's configuration from environment variables.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	masterKeySize   = 32
	clockTimeLayout = "15:04"
)

// Config is everything that `tammeni serve` needs.
type Config struct {
	Database   Database
	Encryption Encryption
	HTTP       HTTP
	Limits     Limits
	Google     Google
	Apple      Apple
	Payment    Payment
	TURN       TURN

	// BlobURL is a gocloud.dev bucket URL: file:// or s3://.
	BlobURL  string     `env:"BLOB_URL,notEmpty"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// SupportEmail appears on the privacy and account-deletion pages.
	SupportEmail string `env:"SUPPORT_EMAIL"`
}

// Database locates PostgreSQL.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Encryption holds the keys that wrap the data keys.
type Encryption struct {
	MasterKey MasterKey `env:"MASTER_KEY,notEmpty"`
	// PreviousMasterKey is set only during a key rotation.
	PreviousMasterKey MasterKey `env:"PREVIOUS_MASTER_KEY"`
}

// ListMasterKeys returns the configured keys, the current one first.
func (e Encryption) ListMasterKeys() [][]byte {
	if e.PreviousMasterKey == nil {
		return [][]byte{e.MasterKey}
	}
	return [][]byte{e.MasterKey, e.PreviousMasterKey}
}

// MasterKey is a 32-byte key, written as base64.
type MasterKey []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *MasterKey) UnmarshalText(text []byte) error {
	key, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(key) != masterKeySize {
		return fmt.Errorf("expected %d bytes as base64", masterKeySize)
	}
	*k = key
	return nil
}

// HTTP configures the listeners.
type HTTP struct {
	Address        string `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For is used.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Limits holds the rate limits. Each node counts separately.
type Limits struct {
	RequestsPerMinute uint64 `env:"RATE_LIMIT_REQUESTS_PER_MINUTE" envDefault:"1200"`
	UploadsPerMinute  uint64 `env:"RATE_LIMIT_UPLOADS_PER_MINUTE" envDefault:"60"`
	EventsPerMinute   uint64 `env:"RATE_LIMIT_EVENTS_PER_MINUTE" envDefault:"3000"`
	// AnonymousRequestsPerMinute counts by IP address, which many phones of one carrier share.
	AnonymousRequestsPerMinute uint64 `env:"RATE_LIMIT_ANONYMOUS_REQUESTS_PER_MINUTE" envDefault:"6000"`
}

// Google configures Sign in with Google.
type Google struct {
	// ClientIDs are the accepted audiences: the web and iOS client ids.
	ClientIDs []string `env:"GOOGLE_CLIENT_IDS,notEmpty"`
}

// Apple configures Sign in with Apple.
type Apple struct {
	// ClientIDs are the accepted audiences: the bundle id and the Services id.
	ClientIDs []string `env:"APPLE_CLIENT_IDS,notEmpty"`
	TeamID    string   `env:"APPLE_TEAM_ID,notEmpty"`
	KeyID     string   `env:"APPLE_KEY_ID,notEmpty"`
	// PrivateKey is the PEM text of the .p8 file.
	PrivateKey string `env:"APPLE_PRIVATE_KEY,notEmpty"`
	// RedirectURI is the return URL of the Services id, which Android's web flow uses.
	RedirectURI string `env:"APPLE_REDIRECT_URI"`
}

// Payment holds the receiving accounts and the hours in which staff confirm transfers.
type Payment struct {
	InstaPayAddress   string `env:"PAYMENT_INSTAPAY_ADDRESS"`
	WalletNumber      string `env:"PAYMENT_WALLET_NUMBER"`
	BankName          string `env:"PAYMENT_BANK_NAME"`
	BankAccountNumber string `env:"PAYMENT_BANK_ACCOUNT_NUMBER"`
	AccountHolder     string `env:"PAYMENT_ACCOUNT_HOLDER"`

	// ConfirmationWeekdays uses 0 for Sunday.
	ConfirmationWeekdays []int `env:"PAYMENT_CONFIRMATION_WEEKDAYS" envDefault:"0,1,2,3,4"`
	// ConfirmationStart and ConfirmationEnd are Cairo wall-clock times, as offsets from 00:00.
	ConfirmationStart time.Duration `env:"PAYMENT_CONFIRMATION_START" envDefault:"09:00"`
	ConfirmationEnd   time.Duration `env:"PAYMENT_CONFIRMATION_END" envDefault:"21:00"`
	// ClosureDates are dates as YYYY-MM-DD.
	ClosureDates []string `env:"PAYMENT_CLOSURE_DATES"`
}

// TURN locates the relay for calls. Without URLs, calls are peer to peer only.
type TURN struct {
	URLs     []string `env:"TURN_URLS"`
	STUNURLs []string `env:"STUN_URLS"`
	// Secret is coturn's static-auth-secret.
	Secret string `env:"TURN_SECRET"`
}

// Load parses T, which is Config or one of its sections, from environment.
// The error names every missing or malformed variable.
func Load[T any](environment map[string]string) (T, error) {
	section, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[time.Duration](): parseClockTime},
	})
	if err != nil {
		return section, nameVariables[T](err)
	}
	if validator, ok := any(section).(interface{ validate() error }); ok {
		return section, validator.validate()
	}
	return section, nil
}

func parseClockTime(text string) (any, error) {
	parsed, err := time.Parse(clockTimeLayout, text)
	if err != nil {
		return nil, fmt.Errorf("expected HH:MM, got %q", text)
	}
	return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute, nil
}

// nameVariables rewrites the library's parse errors, which name the Go field, to name the variable.
func nameVariables[T any](err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	errs := make([]error, len(aggregate.Errors))
	for index, cause := range aggregate.Errors {
		errs[index] = cause
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			errs[index] = fmt.Errorf("%s: %w", findVariableName(reflect.TypeFor[T](), parseError.Name), parseError.Err)
		}
	}
	return errors.Join(errs...)
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		tag, isVariable := field.Tag.Lookup("env")
		if isVariable && field.Name == fieldName {
			name, _, _ := strings.Cut(tag, ",")
			return name
		}
		if !isVariable {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
