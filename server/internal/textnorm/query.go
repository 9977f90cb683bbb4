package textnorm

import (
	"slices"
	"strings"
)

// Clause holds the alternative tokens of one query word: the word and the compounds that span it.
// It matches when a token is a prefix of a term.
type Clause []string

// Query matches when all of its clauses match.
type Query []Clause

// ParseQuery returns one clause for each word of text.
func ParseQuery(text string) Query {
	words := SplitWords(text)
	query := make(Query, len(words))
	for _, term := range buildTerms(words) {
		for index := term.start; index < term.end; index++ {
			query[index] = append(query[index], term.text)
		}
	}
	return query
}

// BuildSearchQuery returns the tsquery literal of query, for matching a BuildSearchVector value.
// It is empty when query has no words.
func BuildSearchQuery(query string) string {
	return ParseQuery(query).String()
}

// String returns the query as a tsquery literal. Tokens hold no tsquery operators, so none is quoted.
func (q Query) String() string {
	literals := make([]string, len(q))
	for index, clause := range q {
		literals[index] = "(" + strings.Join(clause.removeRedundantTokens(), "|") + ")"
	}
	return strings.Join(literals, "&")
}

// RemoveMatched returns the clauses that match none of terms.
func (q Query) RemoveMatched(terms []string) Query {
	return slices.DeleteFunc(slices.Clone(q), func(clause Clause) bool {
		return slices.ContainsFunc(terms, clause.matchesTerm)
	})
}

func (c Clause) matchesTerm(term string) bool {
	return slices.ContainsFunc(c, func(token string) bool { return strings.HasPrefix(term, token) })
}

// removeRedundantTokens drops each token that starts with another one. It would add
// no match, only false positives in the index.
func (c Clause) removeRedundantTokens() Clause {
	var result Clause
	for _, token := range slices.Sorted(slices.Values(c)) {
		if !result.matchesTerm(token) {
			result = append(result, token)
		}
	}
	return result
}
