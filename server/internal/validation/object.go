package validation

import (
	"bytes"
	"reflect"

	"github.com/go-json-experiment/json/jsontext"
)

const typicalFieldCount = 12

// Object is a JSON object whose values are not yet decoded.
type Object map[string]jsontext.Value

// ParseObject splits a JSON object into its fields, which are slices of data. Unmarshaling into
// the map would copy each value, and make decoding a push about 30% slower.
func ParseObject(data []byte) (Object, error) {
	decoder := jsontext.NewDecoder(bytes.NewBuffer(data), decodeOptions)
	if token, err := decoder.ReadToken(); err != nil || token.Kind() != '{' {
		return nil, &Error{Reason: reasonNotObject}
	}
	object := make(Object, typicalFieldCount)
	for decoder.PeekKind() != '}' {
		nameToken, err := decoder.ReadToken()
		if err != nil {
			return nil, err
		}
		name := nameToken.String()
		value, err := decoder.ReadValue()
		if err != nil {
			return nil, err
		}
		endOffset := int(decoder.InputOffset())
		object[name] = data[endOffset-len(value) : endOffset]
	}
	return object, nil
}

// GetString returns the named field, or "" if it is missing or not a string.
func (o Object) GetString(name string) string {
	value, err := jsontext.AppendUnquote(nil, o[name])
	if err != nil {
		return ""
	}
	return string(value)
}

// Field describes one JSON field of a struct.
type Field struct {
	name       string
	isNullable bool
	// nestedFields is nil unless the field is a struct.
	nestedFields []Field
}

// ListFields returns the JSON fields of structType. Its pointer fields are the nullable ones.
func ListFields(structType reflect.Type) []Field {
	var fields []Field
	for _, structField := range reflect.VisibleFields(structType) {
		if structField.Anonymous {
			continue
		}
		field := Field{name: getJSONName(structField), isNullable: structField.Type.Kind() == reflect.Pointer}
		if structField.Type.Kind() == reflect.Struct {
			field.nestedFields = ListFields(structField.Type)
		}
		fields = append(fields, field)
	}
	return fields
}

// RequireFields returns an *Error for the first of fields that is missing, or null but not nullable.
// Decoding would leave it at its zero value, which would then overwrite the stored one.
func (o Object) RequireFields(fields []Field) error {
	return o.requireFieldsAt("", fields)
}

func (o Object) requireFieldsAt(pathPrefix string, fields []Field) error {
	for _, field := range fields {
		value, ok := o[field.name]
		if !ok || (string(value) == "null" && !field.isNullable) {
			return &Error{Field: pathPrefix + field.name, Reason: reasonRequired}
		}
		if field.nestedFields == nil {
			continue
		}
		nested, err := ParseObject(value)
		if err != nil {
			return &Error{Field: pathPrefix + field.name, Reason: reasonNotObject}
		}
		if err := nested.requireFieldsAt(pathPrefix+field.name+".", field.nestedFields); err != nil {
			return err
		}
	}
	return nil
}
