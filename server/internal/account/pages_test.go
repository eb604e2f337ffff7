package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

func getPage(s *servertest.Server, path string) string {
	return string(s.Anonymous().Get(path).RequireStatus(http.StatusOK).Body)
}

func TestPagesArePublicInBothLanguages(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for path, expectedTitle := range map[string]string{
		"/privacy":                    "سياسة الخصوصية",
		"/privacy?locale=en":          "Privacy policy",
		"/account-deletion?locale=ar": "حذف حسابك",
		"/account-deletion?locale=en": "Delete your account",
	} {
		assert.Contains(t, getPage(s, path), "<h1>"+expectedTitle+"</h1>")
	}
}

func TestArabicPageRunsRightToLeft(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getPage(servertest.New(t), "/privacy?locale=ar"), `<html lang="ar" dir="rtl">`)
}

func TestPageShowsTheSupportAddress(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, func(serverConfig *config.Config) { serverConfig.SupportEmail = "help@example.com" })

	assert.Contains(t, getPage(s, "/account-deletion"), `href="mailto:help@example.com"`)
}
