package recordsync

import (
	"errors"
	"reflect"

	"airmark/server/internal/api"
	"airmark/server/internal/validation"
)

// decodedChange is one element of a push. It is valid if err is nil. The strings are as sent.
type decodedChange struct {
	recordType string
	id         string
	changeID   string
	record     api.Record
	err        error
}

// recordDecoder decodes and validates data. object holds the fields of the same data.
type recordDecoder func(data api.Change, object validation.Object) (api.Record, error)

var decodersByType = map[string]recordDecoder{
	"roster":   newDecoder[api.Roster](),
	"athlete":  newDecoder[api.Athlete](),
	"protocol": newDecoder[api.Protocol](),
	"target":   newDecoder[api.Target](),
	"session":  newDecoder[api.Session](),
	"set":      newDecoder[api.Set](),
	"jump":     newDecoder[api.Jump](),
	"settings": newDecoder[api.Settings](),
}

// decodeChanges decodes each element alone, so that an invalid one blocks no other.
func decodeChanges(changes []api.Change) []decodedChange {
	type recordKey struct{ recordType, id string }
	seen := make(map[recordKey]bool, len(changes))

	decoded := make([]decodedChange, len(changes))
	for index, data := range changes {
		change := decodeChange(data)
		if change.err == nil {
			// PostgreSQL refuses an upsert that affects one row twice.
			key := recordKey{change.recordType, change.record.GetSyncFields().ID}
			if seen[key] {
				change.err = &validation.Error{Field: "id", Reason: "must not repeat within a request"}
			}
			seen[key] = true
		}
		decoded[index] = change
	}
	return decoded
}

func decodeChange(data api.Change) decodedChange {
	object, err := validation.ParseObject(data)
	if err != nil {
		return decodedChange{err: err}
	}
	change := decodedChange{
		recordType: object.GetString("type"),
		id:         object.GetString("id"),
		changeID:   object.GetString("changeId"),
	}
	decodeRecord, ok := decodersByType[change.recordType]
	if !ok {
		change.err = &validation.Error{Field: "type", Reason: "must be a record type"}
		return change
	}
	change.record, change.err = decodeRecord(data, object)
	return change
}

func newDecoder[R api.Record]() recordDecoder {
	fields := validation.ListFields(reflect.TypeFor[R]())
	return func(data api.Change, object validation.Object) (api.Record, error) {
		if err := object.RequireFields(fields); err != nil {
			return nil, err
		}
		var record R
		err := validation.Decode(data, &record)
		return record, err
	}
}

func toFieldError(err error) *api.FieldError {
	if invalid, ok := errors.AsType[*validation.Error](err); ok {
		return &api.FieldError{Field: invalid.Field, Reason: invalid.Reason}
	}
	return &api.FieldError{Reason: err.Error()}
}
