package doctor_test

import (
	"net/url"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/servertest"
)

func matchesName(query, name string) bool {
	searchText := doctor.BuildSearchText(name)
	terms := doctor.ParseSearchTerms(query)
	for _, term := range terms {
		if !strings.Contains(searchText, " "+term) {
			return false
		}
	}
	return len(terms) > 0
}

func TestSearchMatchesSpellingVariants(t *testing.T) {
	for _, testCase := range []struct{ variant, query, name string }{
		{"hamza above", "احمد", "أحمد"},
		{"hamza below", "ايمان", "إيمان"},
		{"madda", "ايه", "آية"},
		{"hamza on waw", "فواد", "فؤاد"},
		{"ta marbuta", "فاطمه", "فاطمة"},
		{"alef maqsura", "مصطفي", "مصطفى"},
		{"diacritics", "مُحَمَّد", "محمد"},
		{"tatweel", "محـــمد", "محمد"},
		{"bidi marks", "\u200fمح\u200eمد", "محمد"},
		{"Persian letters", "کریم", "كريم"},
		{"joined compound", "عبدالرحمن", "عبد الرحمن"},
		{"split compound", "عبد الرحمن", "عبدالرحمن"},
		{"trailing particle", "علاءالدين", "علاء الدين"},
		{"first word of a compound", "علاء", "علاء الدين"},
		{"added article", "الشريف", "شريف"},
		{"omitted article", "شريف", "الشريف"},
		{"article after a preposition", "دكتور للقلب", "قلب"},
		{"filler word with an article", "طبيب الأمراض الجلدية", "جلدية"},
		{"Arabic title", "د/ منى", "منى"},
		{"English title", "Dr. mona", "Mona"},
		{"English compound", "abdel rahman", "Abdelrahman"},
		{"English article", "elsayed", "El-Sayed"},
		{"accent", "rene", "René"},
		{"prefix", "مصط", "مصطفى"},
		{"word order", "حسن فاطمة", "فاطمة حسن"},
	} {
		t.Run(testCase.variant, func(t *testing.T) {
			assert.True(t, matchesName(testCase.query, testCase.name))
		})
	}
}

func TestSearchKeepsDistinctNamesApart(t *testing.T) {
	for query, name := range map[string]string{"علا": "علاء", "علاء": "علا", "علي": "إسماعيل", "منى": "أيمن يوسف"} {
		assert.False(t, matchesName(query, name), "query %s, name %s", query, name)
	}
}

func TestSpecialtyIsFoundByWordsJoinedWithAConjunction(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor(func(r *api.CredentialsRequest) { r.SpecialtyID = servertest.DermatologyID })
	patient := s.NewPatient()

	for _, query := range []string{"جلدية وتناسلية", "دكتورة البشرة والشعر"} {
		assert.Len(t, servertest.Decode[api.DoctorList](patient.Get("/doctors?query="+url.QueryEscape(query))).Items, 1, query)
	}
}

func FuzzSearchTermsHoldOnlyLettersAndDigits(f *testing.F) {
	for _, query := range []string{"د/ منى", `100%_\`, "a\x00b", "\xff", "عبد"} {
		f.Add(query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		for _, term := range doctor.ParseSearchTerms(query) {
			require.NotEmpty(t, term)
			for _, character := range term {
				require.True(t, unicode.IsLetter(character) || unicode.IsDigit(character), "term %q", term)
			}
		}
	})
}
