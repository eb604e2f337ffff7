package account

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"

	"tammeni.app/server/internal/api"
)

//go:embed pages
var pageFiles embed.FS

type pageData struct {
	Locale       api.Locale
	Direction    string
	SupportEmail string
}

// renderPage returns pages/<name>.<locale>.html inside the layout. The default locale is Arabic.
func renderPage(name string, locale *api.Locale, supportEmail string) (*bytes.Buffer, error) {
	data := pageData{Locale: api.LocaleAr, Direction: "rtl", SupportEmail: supportEmail}
	if locale != nil && *locale == api.LocaleEn {
		data.Locale, data.Direction = api.LocaleEn, "ltr"
	}
	page, err := template.ParseFS(pageFiles, "pages/layout.html", fmt.Sprintf("pages/%s.%s.html", name, data.Locale))
	if err != nil {
		return nil, fmt.Errorf("parse page %s: %w", name, err)
	}
	var html bytes.Buffer
	if err := page.Execute(&html, data); err != nil {
		return nil, fmt.Errorf("render page %s: %w", name, err)
	}
	return &html, nil
}
