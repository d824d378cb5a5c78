package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"airmark/server/internal/api"
)

const (
	reasonID        = "must be a lowercase UUID"
	reasonTimestamp = "must be an RFC 3339 timestamp in UTC with at most millisecond precision"
	reasonDate      = "must be a date in the form YYYY-MM-DD"
	reasonNUL       = "must not contain U+0000"
)

type invalidValue struct {
	field          string
	value          any
	expectedReason string
}

var invalidProtocolValues = []invalidValue{
	{"name", "", "must not be blank"},
	{"name", "a\x00", reasonNUL},
	{"boxHeightCm", nil, "is required when jumpType is depth"},
	{"boxHeightCm", 4.9, "must be at least 5"},
	{"boxHeightCm", 150.1, "must be at most 150"},
	{"hurdleHeightCm", 30, "must be null unless jumpType is hurdle"},
	{"jumpCount", nil, "is required when mode is count"},
	{"jumpCount", 0, "must be at least 1"},
	{"jumpCount", 51, "must be at most 50"},
	{"durationSec", 15, "must be null unless mode is duration"},
	{"restSec", -1, "must be at least 0"},
	{"restSec", 601, "must be at most 600"},
	{"restSec", "10", "must be a 32-bit integer"},
	{"restSec", nil, "is required"},
	{"metrics", []any{}, "must have a length of at least 1"},
	{"metrics", []any{"rsi", "rsi"}, "must not repeat a value"},
	{"bestN", 0, "must be at least 1"},
	{"bestN", 5, "must be at most 4"},
}

var invalidValuesByBuilder = []struct {
	buildRecord func() object
	values      []invalidValue
}{
	{buildProtocol, invalidProtocolValues},
	{func() object { return mergeFields(buildProtocol(), object{"boxHeightCm": nil}) }, []invalidValue{
		{"jumpType", "broad", "must be one of standard, depth, hurdle"},
	}},
	{buildRoster, []invalidValue{
		{"type", "mat", "must be a record type"},
		{"id", "42", reasonID},
		{"id", strings.ToUpper(highUUID), reasonID},
		{"changeId", strings.ReplaceAll(highUUID, "-", ""), reasonID},
		{"updatedAt", "2026-03-02T15:00:00.0001Z", reasonTimestamp},
		{"updatedAt", "2026-03-02T15:00:00+01:00", reasonTimestamp},
		{"updatedAt", "2026-03-02T5:00:00Z", reasonTimestamp},
		{"updatedAt", "2026-03-02T15:00:00,5Z", reasonTimestamp},
		{"updatedAt", "2026-03-02T15:00:00." + strings.Repeat("0", 200) + "Z", reasonTimestamp},
		{"updatedAt", "0000-12-31T00:00:00Z", reasonTimestamp},
		{"updatedAt", "+010000-01-01T00:00:00.000Z", reasonTimestamp},
		{"updatedAt", 1772463600000, "must be a string"},
		{"deletedAt", "", reasonTimestamp},
		{"name", " \t", "must not be blank"},
		{"name", strings.Repeat("a", 61), "must have a length of at most 60"},
		{"name", "a\x00", reasonNUL},
	}},
	{buildAthlete, []invalidValue{
		{"lastName", strings.Repeat("a", 61), "must have a length of at most 60"},
		{"bib", "12345678901", "must have a length of at most 10"},
		{"birthDate", "2005-02-29", reasonDate},
		{"birthDate", "0000-01-01", reasonDate},
		{"sex", "f", "must be one of F, M, X"},
		{"massKg", 19.9, "must be at least 20"},
		{"massKg", 250.1, "must be at most 250"},
		{"notes", strings.Repeat("a", 2001), "must have a length of at most 2000"},
	}},
	{buildTarget, []invalidValue{
		{"comparator", "eq", "must be one of gte, lte"},
		{"value", 0, "must be greater than 0"},
		{"value", json.Number("1e999"), "must be a finite number"},
	}},
	{buildSession, []invalidValue{
		{"athleteIds", lowUUID, "must be an array"},
		{"athleteIds", make([]string, 10001), "must have a length of at most 10000"},
		{"state", "running", "must be one of draft, live, paused, ended"},
	}},
	{buildSet, []invalidValue{
		{"protocolSnapshot", "{}", "must be an object"},
		{"state", "live", "must be one of running, complete, discarded"},
	}},
	{buildJump, []invalidValue{
		{"index", 0, "must be at least 1"},
		{"index", int64(1) << 31, "must be a 32-bit integer"},
		{"airMs", 99, "must be at least 100"},
		{"airMs", 1201, "must be at most 1200"},
		{"airMs", 500.5, "must be a 32-bit integer"},
		{"groundMs", 79, "must be at least 80"},
		{"groundMs", 3001, "must be at most 3000"},
	}},
	{buildSettings, []invalidValue{
		{"units", "ft", "must be one of cm, in"},
		{"soundOn", 1, "must be a boolean"},
	}},
}

func (c client) assertRejected(record object, expected api.FieldError) {
	c.server.t.Helper()
	result := c.pushChanges(record).PushResults[0]
	if result.Status != "rejected" || result.Error == nil || *result.Error != expected {
		c.server.t.Errorf("status = %s, error = %+v, expected %+v for %.300v", result.Status, result.Error, expected, record)
	}
}

func TestInvalidValueIsRejectedWithItsFieldAndReason(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	for _, group := range invalidValuesByBuilder {
		for _, invalid := range group.values {
			record := mergeFields(group.buildRecord(), object{invalid.field: invalid.value})
			coach.assertRejected(record, api.FieldError{Field: invalid.field, Reason: invalid.expectedReason})
		}
	}
}

func TestProtocolSnapshotFollowsTheProtocolRules(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	for _, invalid := range invalidProtocolValues {
		snapshot := mergeFields(buildSnapshot(), object{invalid.field: invalid.value})
		set := mergeFields(buildSet(), object{"protocolSnapshot": snapshot})
		coach.assertRejected(set, api.FieldError{Field: "protocolSnapshot." + invalid.field, Reason: invalid.expectedReason})
	}
}

func TestInvalidArrayElementIsRejectedWithItsIndex(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	session := mergeFields(buildSession(), object{"athleteIds": []any{lowUUID, nil}})

	coach.assertRejected(session, api.FieldError{Field: "athleteIds[1]", Reason: reasonID})
}

func TestAthleteWithoutAnyNameIsRejected(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	athlete := mergeFields(buildAthlete(), object{"firstName": "", "lastName": " "})

	coach.assertRejected(athlete, api.FieldError{Field: "firstName", Reason: "must not be blank when lastName is blank"})
}

func TestOmittedNullableFieldIsRejected(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	athlete := buildAthlete()

	delete(athlete, "deletedAt")

	coach.assertRejected(athlete, api.FieldError{Field: "deletedAt", Reason: "is required"})
}

func TestNULIsRejectedInEveryField(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	for _, record := range buildRecordOfEachType() {
		for field := range record {
			result := coach.pushChanges(mergeFields(record, object{field: "a\x00"})).PushResults[0]
			if result.Status != "rejected" {
				t.Errorf("%s.%s: status = %s, expected rejected", record["type"], field, result.Status)
			}
		}
	}
}

func TestRejectedRecordBlocksNoOther(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	first, last := buildJump(), buildJump()

	coach.pushChanges(first, mergeFields(buildJump(), object{"airMs": "high"}), last)

	assertEqual(t, coach.pullChanges(), []object{first, last})
}

func TestElementThatIsNotAnObjectIsRejectedAlone(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	result := coach.send(http.MethodPost, "/sync", object{"cursor": nil, "changes": []any{7, nil, []any{}, buildJump()}})

	statuses := decodeResponse[syncResponse](result, http.StatusOK).listStatuses()
	assertEqual(t, statuses, []api.PushStatus{"rejected", "rejected", "rejected", "applied"})
}

func TestRepeatedIDIsRejectedOnlyWithinItsType(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	jump := buildJump()

	result := coach.pushChanges(jump, editRecord(jump, nil), mergeFields(buildSet(), object{"id": jump["id"]}))

	assertEqual(t, result.listStatuses(), []api.PushStatus{"applied", "rejected", "applied"})
}

func TestValidEdgeValuesAreStoredUnchanged(t *testing.T) {
	t.Parallel()
	recordsByName := map[string]object{
		"60 astral code points":  mergeFields(buildRoster(), object{"name": strings.Repeat("🏐", 60)}),
		"SQL and JSON syntax":    mergeFields(buildRoster(), object{"name": `'); DROP TABLE jumps;-- {"a",NULL} \u0000 <b>`}),
		"earliest timestamp":     mergeFields(buildRoster(), object{"updatedAt": "0001-01-01T00:00:00.000Z"}),
		"latest timestamp":       mergeFields(buildRoster(), object{"updatedAt": "9999-12-31T23:59:59.999Z"}),
		"only a first name":      mergeFields(buildAthlete(), object{"lastName": ""}),
		"only a last name":       mergeFields(buildAthlete(), object{"firstName": ""}),
		"future birth date":      mergeFields(buildAthlete(), object{"birthDate": "2999-01-01"}),
		"null athlete details":   mergeFields(buildAthlete(), object{"bib": nil, "birthDate": nil, "sex": nil, "massKg": nil, "notes": nil}),
		"no rest":                mergeFields(buildProtocol(), object{"restSec": 0.0}),
		"bestN of counted jumps": mergeFields(buildProtocol(), object{"bestN": 4.0}),
		"duration mode":          mergeFields(buildProtocol(), object{"mode": "duration", "jumpCount": nil, "durationSec": 60.0, "bestN": 50.0}),
		"hurdle jump":            mergeFields(buildProtocol(), object{"jumpType": "hurdle", "boxHeightCm": nil, "hurdleHeightCm": 150.0, "showDropOff": true}),
		"shared target":          mergeFields(buildTarget(), object{"athleteId": nil}),
		"session without end":    mergeFields(buildSession(), object{"endedAt": nil, "matId": nil, "athleteIds": []any{}}),
		"end before start":       mergeFields(buildSession(), object{"endedAt": "1970-01-01T00:00:00.000Z"}),
		"jump from standing":     mergeFields(buildJump(), object{"groundMs": nil, "rsi": nil}),
		"longest jump":           mergeFields(buildJump(), object{"airMs": 1200.0, "groundMs": 3000.0}),
		"shortest jump":          mergeFields(buildJump(), object{"airMs": 100.0, "groundMs": 80.0}),
		"sound off":              mergeFields(buildSettings(), object{"soundOn": false}),
	}
	for name, record := range recordsByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			coach := startServer(t).signUp(coachEmail)

			coach.pushChanges(record)

			assertEqual(t, coach.pullChanges(), []object{record})
		})
	}
}

func TestInvalidUnicodeIsStoredAsTheReplacementCharacter(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	coach.pushChanges(mergeFields(buildRoster(), object{"name": json.RawMessage("\"a\\ud83c b\xff\"")}))

	assertEqual(t, coach.pullChanges()[0]["name"], "a\ufffd b\ufffd")
}
