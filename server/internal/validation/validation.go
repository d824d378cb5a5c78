// Package validation decodes JSON into the api types and enforces their validate tags.
package validation

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"
)

// Error names the first field of a JSON value that breaks a rule.
type Error struct {
	// Field is a path such as protocolSnapshot.restSec. It is empty for the value as a whole.
	Field  string
	Reason string
}

func (e *Error) Error() string {
	if e.Field == "" {
		return "body " + e.Reason
	}
	return e.Field + " " + e.Reason
}

// Decode unmarshals data into target, a pointer to a struct, and validates it. It reports invalid
// data as an *Error.
func Decode(data []byte, target any) error {
	if err := json.Unmarshal(data, target); err != nil {
		return convertUnmarshalError(err)
	}
	err := structValidator.Struct(target)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return &Error{Field: toJSONPath(violations[0].Namespace()), Reason: describeViolation(violations[0])}
	}
	return err
}

func convertUnmarshalError(err error) *Error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return &Error{Field: toJSONPath(typeError.Field), Reason: "must be " + describeType(typeError.Type)}
	}
	return &Error{Reason: "must be valid JSON"}
}

// toJSONPath removes the Go type names from a path such as Set.SyncFields.id. They are the
// capitalized segments, because every JSON field name starts in lowercase.
func toJSONPath(path string) string {
	segments := slices.DeleteFunc(strings.Split(path, "."), func(segment string) bool {
		return segment == "" || unicode.IsUpper(rune(segment[0]))
	})
	return strings.Join(segments, ".")
}

func describeType(goType reflect.Type) string {
	switch goType.Kind() {
	case reflect.String:
		return "a string"
	case reflect.Bool:
		return "a boolean"
	case reflect.Int32, reflect.Int64:
		return fmt.Sprintf("a %d-bit integer", goType.Bits())
	case reflect.Float64:
		return "a finite number"
	case reflect.Slice:
		return "an array"
	default:
		return "an object"
	}
}
