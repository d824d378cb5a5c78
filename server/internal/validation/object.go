package validation

import (
	"encoding/json"
	"reflect"
)

// Object is a JSON object whose values are not yet decoded.
type Object map[string]json.RawMessage

// ParseObject splits a JSON object into its fields. It reports invalid data as an *Error.
func ParseObject(data []byte) (Object, error) {
	var object Object
	if err := json.Unmarshal(data, &object); err != nil {
		return nil, convertUnmarshalError(err)
	}
	return object, nil
}

// GetString returns the named field, or "" if it is missing or not a string.
func (o Object) GetString(name string) string {
	var value string
	if err := json.Unmarshal(o[name], &value); err != nil {
		return ""
	}
	return value
}

// RequireFieldsOf returns an *Error unless the object has every field of target, a pointer to a
// struct, with null only in its pointer fields. encoding/json would leave such a field at its zero
// value, which would then overwrite the stored one.
func (o Object) RequireFieldsOf(target any) error {
	return o.requireFields(reflect.TypeOf(target).Elem(), "")
}

func (o Object) requireFields(structType reflect.Type, pathPrefix string) error {
	for field := range structType.Fields() {
		if err := o.requireField(field, pathPrefix); err != nil {
			return err
		}
	}
	return nil
}

func (o Object) requireField(field reflect.StructField, pathPrefix string) error {
	if field.Anonymous {
		return o.requireFields(field.Type, pathPrefix)
	}
	name := getJSONName(field)
	value, ok := o[name]
	if !ok || (string(value) == "null" && field.Type.Kind() != reflect.Pointer) {
		return &Error{Field: pathPrefix + name, Reason: reasonRequired}
	}
	if field.Type.Kind() != reflect.Struct {
		return nil
	}
	nested, err := ParseObject(value)
	if err != nil {
		return &Error{Field: pathPrefix + name, Reason: "must be an object"}
	}
	return nested.requireFields(field.Type, pathPrefix+name+".")
}
