package doctor

import (
	"slices"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"github.com/lib/pq"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/database"
)

// The word lists hold normalized spellings.
var (
	// stopWords are titles and filler words that identify no doctor or specialty.
	stopWords = strings.Fields(`د دكتور دكتوره طبيب طبيبه ا استاذ استاذه اخصايي اخصاييه
		استشاري استشاريه طب امراض و dr doctor prof professor specialist consultant and`)
	// leadingParticles start a compound name that is written with or without a space.
	leadingParticles = strings.Fields("عبد ابو abd abdel abdul abo abou abu al el")
	// trailingParticles end such a name.
	trailingParticles = strings.Fields("الدين الله")
)

// letterVariants folds the letters that Unicode decomposition leaves distinct.
// "اء" becomes one letter so that the name علا is not a prefix of the name علاء.
var letterVariants = strings.NewReplacer("اء", "ء", "ة", "ه", "ى", "ي", "ی", "ي", "ک", "ك", "ٱ", "ا")

// BuildSearchText returns the normalized keywords of texts, each preceded by a
// space. A term of ParseSearchTerms matches when it is a prefix of a keyword.
func BuildSearchText(texts ...string) string {
	var keywords []string
	for _, text := range texts {
		words := splitWords(text)
		for _, word := range slices.Concat(words, joinCompoundNames(words)) {
			keywords = append(keywords, word, trimDefiniteArticle(word))
		}
	}
	slices.Sort(keywords)
	return " " + strings.Join(slices.Compact(keywords), " ")
}

// ParseSearchTerms returns the normalized terms of query, without titles.
// A term holds only letters and digits, so it is safe inside a LIKE pattern.
func ParseSearchTerms(query string) []string {
	words := slices.DeleteFunc(splitWords(query), func(word string) bool {
		return slices.Contains(stopWords, trimDefiniteArticle(word))
	})
	terms := joinCompoundNames(words)
	for index, term := range terms {
		terms[index] = trimDefiniteArticle(term)
	}
	return terms
}

// BuildSearchCondition returns a condition on the doctors table that holds when
// each term of query matches the doctor's name or specialty.
func BuildSearchCondition(tx *database.Tx, query string) (clause.Expr, error) {
	condition := clause.Expr{SQL: "true"}
	terms := ParseSearchTerms(query)
	if len(terms) == 0 {
		return condition, nil
	}
	specialties, err := ListSpecialties(tx)
	if err != nil {
		return clause.Expr{}, err
	}
	searchTexts := make([]string, len(specialties))
	for index, specialty := range specialties {
		searchTexts[index] = specialty.getSearchText()
	}
	for termIndex, term := range terms {
		// Arabic joins the conjunction و to the next word, as in "نسا وولادة".
		withoutConjunction := term
		if termIndex > 0 {
			withoutConjunction = trimDefiniteArticle(strings.TrimPrefix(term, "و"))
		}
		specialtyIDs := pq.Int64Array{}
		for index, searchText := range searchTexts {
			if strings.Contains(searchText, " "+term) || strings.Contains(searchText, " "+withoutConjunction) {
				specialtyIDs = append(specialtyIDs, int64(specialties[index].ID))
			}
		}
		condition.SQL += " AND (doctors.search_text LIKE ? OR doctors.specialty_id = ANY(?))"
		condition.Vars = append(condition.Vars, "% "+term+"%", specialtyIDs)
	}
	return condition, nil
}

// searchTextBySpecialty memoizes getSearchText: normalizing every specialty takes longer than the search.
var searchTextBySpecialty sync.Map

func (s Specialty) getSearchText() string {
	cached, _ := searchTextBySpecialty.Load(s)
	searchText, isCached := cached.(string)
	if !isCached {
		searchText = BuildSearchText(s.NameAr, s.NameEn, s.SearchWords)
		searchTextBySpecialty.Store(s, searchText)
	}
	return searchText
}

// splitWords lowercases text, removes diacritics and splits it at anything but
// letters and digits. Decomposition turns a hamza on a letter into a diacritic.
func splitWords(text string) []string {
	const tatweel = 'ـ'
	withoutMarks := strings.Map(func(character rune) rune {
		if character == tatweel || unicode.In(character, unicode.Mn, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return strings.FieldsFunc(letterVariants.Replace(withoutMarks), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

func joinCompoundNames(words []string) []string {
	var joined []string
	for index, word := range words {
		if index > 0 && (slices.Contains(leadingParticles, words[index-1]) || slices.Contains(trailingParticles, word)) {
			joined[len(joined)-1] += word
		} else {
			joined = append(joined, word)
		}
	}
	return joined
}

// trimDefiniteArticle removes ال, and لل, which is the article after the preposition "for".
func trimDefiniteArticle(word string) string {
	const minimumStemLength = 2
	for _, article := range []string{"ال", "لل"} {
		if stem, found := strings.CutPrefix(word, article); found && utf8.RuneCountInString(stem) >= minimumStemLength {
			return stem
		}
	}
	return word
}
