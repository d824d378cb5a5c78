// Package validation decodes JSON into the api types and enforces their validate tags.
//
// Decoding is most of the CPU time of a push, and encoding/json takes twice as long as v2.
// go-json-experiment/json mirrors encoding/json/v2, which is in the standard library from Go 1.27.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"unicode"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/go-playground/validator/v10"
)

// By default, a lone surrogate or a repeated name in one record would invalidate the whole request.
var decodeOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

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
	if err := unmarshalJSON(data, target); err != nil {
		return err
	}
	err := structValidator.Struct(target)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return &Error{Field: toJSONPath(violations[0].Namespace()), Reason: describeViolation(violations[0])}
	}
	return err
}

func unmarshalJSON(data []byte, target any) error {
	err := json.Unmarshal(data, target, decodeOptions)
	if mismatch, ok := errors.AsType[*json.SemanticError](err); ok {
		path := strings.Join(slices.Collect(mismatch.JSONPointer.Tokens()), ".")
		return &Error{Field: path, Reason: "must be " + describeType(mismatch.GoType)}
	}
	if err != nil {
		return &Error{Reason: "must be valid JSON"}
	}
	return nil
}

// toJSONPath removes the Go type names from a path such as Set.SyncFields.id: the root struct, and
// the embedded ones, which are the only capitalized segments.
func toJSONPath(path string) string {
	segments := slices.DeleteFunc(strings.Split(path, ".")[1:], func(segment string) bool {
		return unicode.IsUpper(rune(segment[0]))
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
