package validation

import (
	"reflect"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
	"github.com/google/uuid"

	"airmark/server/internal/api"
)

var structValidator = newValidator()

// utcTimestampPattern excludes the forms that time.Parse accepts beyond RFC 3339.
var utcTimestampPattern = regexp.MustCompile(`^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?Z$`)

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(getJSONName)
	validate.RegisterStructValidation(checkAthleteName, api.Athlete{})
	validate.RegisterStructValidation(checkBestN, api.ProtocolFields{})

	rules := map[string]validator.Func{
		"id":        newStringRule(isID),
		"timestamp": newStringRule(isTimestamp),
		"date":      newStringRule(isDate),
		"not_blank": newStringRule(isNotBlank),
		"no_nul":    newStringRule(hasNoNUL),
		"max_bytes": isWithinMaxBytes,
		"email_address": newStringRule(func(value string) bool {
			return validate.Var(strings.TrimSpace(value), "max=254,no_nul,email") == nil
		}),
	}
	for tag, rule := range rules {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func newStringRule(isValid func(string) bool) validator.Func {
	return func(field validator.FieldLevel) bool { return isValid(field.Field().String()) }
}

// isID accepts only the form that PostgreSQL prints. Any other would come back in a pull as a
// different string, which the phone would store as a second record.
func isID(value string) bool {
	parsed, err := uuid.Parse(value)
	return err == nil && parsed.String() == value
}

// isTimestamp refuses precision that the phone lacks, because both sides must order versions alike.
func isTimestamp(value string) bool {
	if !utcTimestampPattern.MatchString(value) {
		return false
	}
	parsed, err := time.Parse(time.RFC3339, value)
	return err == nil && parsed.Year() >= 1 && parsed.Nanosecond()%int(time.Millisecond) == 0
}

func isDate(value string) bool {
	parsed, err := time.Parse(time.DateOnly, value)
	return err == nil && parsed.Year() >= 1
}

func isNotBlank(value string) bool {
	return strings.TrimSpace(value) != ""
}

// hasNoNUL refuses the one character that PostgreSQL cannot store in text.
func hasNoNUL(value string) bool {
	return !strings.ContainsRune(value, 0)
}

func isWithinMaxBytes(field validator.FieldLevel) bool {
	maxBytes, err := strconv.Atoi(field.Param())
	return err == nil && len(field.Field().String()) <= maxBytes
}

func checkAthleteName(level validator.StructLevel) {
	athlete := level.Current().Interface().(api.Athlete)
	if !isNotBlank(athlete.FirstName + athlete.LastName) {
		level.ReportError(athlete.FirstName, "firstName", "FirstName", "athlete_name", "")
	}
}

func checkBestN(level validator.StructLevel) {
	protocol := level.Current().Interface().(api.ProtocolFields)
	if protocol.BestN == nil || protocol.JumpCount == nil {
		return
	}
	countedJumps := *protocol.JumpCount
	if protocol.ExcludeFirst {
		countedJumps--
	}
	if *protocol.BestN > countedJumps {
		level.ReportError(*protocol.BestN, "bestN", "BestN", "max", strconv.Itoa(int(countedJumps)))
	}
}
