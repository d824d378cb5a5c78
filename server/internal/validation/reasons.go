package validation

import (
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
)

const (
	reasonRequired  = "is required"
	reasonNotObject = "must be an object"
)

var reasonsByTag = map[string]string{
	"required":      reasonRequired,
	"id":            "must be a lowercase UUID",
	"timestamp":     "must be an RFC 3339 timestamp in UTC with at most millisecond precision",
	"date":          "must be a date in the form YYYY-MM-DD",
	"not_blank":     "must not be blank",
	"no_nul":        "must not contain U+0000",
	"unique":        "must not repeat a value",
	"email_address": "must be an email address",
	"athlete_name":  "must not be blank when lastName is blank",
}

// describeViolation never includes the field's value, which may be a password.
func describeViolation(violation validator.FieldError) string {
	if reason, ok := reasonsByTag[violation.Tag()]; ok {
		return reason
	}
	parameter := violation.Param()
	switch violation.Tag() {
	case "min":
		return describeBound(violation.Kind(), "at least "+parameter)
	case "max":
		return describeBound(violation.Kind(), "at most "+parameter)
	case "gt":
		return "must be greater than " + parameter
	case "max_bytes":
		return "must have at most " + parameter + " bytes"
	case "oneof":
		return "must be one of " + strings.ReplaceAll(parameter, " ", ", ")
	case "required_if":
		return "is required when " + describeCondition(parameter)
	case "excluded_unless":
		return "must be null unless " + describeCondition(parameter)
	default:
		return "must satisfy " + violation.Tag()
	}
}

func describeBound(kind reflect.Kind, bound string) string {
	if kind == reflect.String || kind == reflect.Slice {
		return "must have a length of " + bound
	}
	return "must be " + bound
}

// describeCondition turns a tag parameter such as "JumpType depth" into "jumpType is depth".
func describeCondition(parameter string) string {
	field, value, _ := strings.Cut(parameter, " ")
	return strings.ToLower(field[:1]) + field[1:] + " is " + value
}
